import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Line, Rest } from "../atoms/line";
import { RoundButton } from "../atoms/round-button";
import { Txt } from "../atoms/txt";
import { useFrame } from "../theme/frame";
import { useLook } from "../theme/theme";
import { SIZE, SPACE } from "../tokens/measures";

/** What a line of status needs beside three buttons, per unit of text size. */
const WIDTH_FOR_INLINE_STATUS = 372;

export interface TitleBarProps {
  title: string;
  status?: ReactNode;
  back?: { label: string; onPress(): void };
  tools?: ReactNode;
}

export function TitleBar({ title, status, back, tools }: TitleBarProps): ReactNode {
  const room = useFrame().width + (tools ? 0 : 2 * SIZE.target);
  const inline = room / useLook().textScale >= WIDTH_FOR_INLINE_STATUS;
  const statusLine =
    typeof status === "string" ? (
      <Txt kind="reading" tone="muted">
        {status}
      </Txt>
    ) : (
      status
    );
  return (
    <View style={styles.bar}>
      <Line style={styles.line}>
        {back && <RoundButton glyph="chevron-left" {...back} />}
        <Rest>
          <Txt kind="title" size={inline ? undefined : 20} role="heading" numberOfLines={2}>
            {title}
          </Txt>
          {inline && statusLine}
        </Rest>
        {tools}
      </Line>
      {!inline && statusLine}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACE.inset, gap: SPACE.tight },
  line: { minHeight: SIZE.target, gap: 8 },
});
