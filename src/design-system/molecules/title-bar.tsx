import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { Line, Rest } from "../atoms/line";
import { RoundButton } from "../atoms/round-button";
import { Txt } from "../atoms/txt";
import { useFrame } from "../theme/frame";
import { twoLineEms } from "../theme/text-width";
import { useLook } from "../theme/theme";
import { SIZE, SPACE } from "../tokens/measures";
import { TYPE } from "../tokens/type";

/** What a line of status needs beside three buttons, per unit of text size. */
const WIDTH_FOR_INLINE_STATUS = 372;
const SMALL_TITLE = 20;
const SMALLEST_TITLE = 14;
/** The title's face is this much wider than the one whose widths are known. */
const HEAVY_FACE_FACTOR = 1.04;

export interface TitleBarProps {
  title: string;
  status?: ReactNode;
  back?: { label: string; onPress(): void };
  tools?: ReactNode;
}

export function TitleBar({ title, status, back, tools }: TitleBarProps): ReactNode {
  const room = useFrame().width + (tools ? 0 : 2 * SIZE.target);
  const { textScale } = useLook();
  const inline = room / textScale >= WIDTH_FOR_INLINE_STATUS;
  const usualSize = inline ? TYPE.title.size : SMALL_TITLE;
  const [fittingSize, setFittingSize] = useState(TYPE.title.size);
  // The title shrinks before a word of it is broken.
  const fit = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const ems =
      twoLineEms(title) * HEAVY_FACE_FACTOR * Math.min(textScale, TYPE.title.growsTo ?? textScale);
    if (layout.width > 0)
      setFittingSize(
        Math.min(TYPE.title.size, Math.max(SMALLEST_TITLE, Math.floor(layout.width / ems))),
      );
  };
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
        <Rest onLayout={fit}>
          <Txt
            kind="title"
            size={Math.min(usualSize, fittingSize)}
            role="heading"
            numberOfLines={2}
          >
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
