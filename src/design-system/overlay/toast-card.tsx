import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { GlyphChip } from "../atoms/glyph-chip";
import { Line, Rest } from "../atoms/line";
import { Touchable } from "../atoms/touchable";
import { Txt } from "../atoms/txt";
import { useIsCramped } from "../theme/frame";
import { useLook } from "../theme/theme";
import { DURATION_MS, RADIUS, SPACE } from "../tokens/measures";
import { type ShownToast, useOverlays } from "./overlays";

const READING_MS_PER_CHARACTER = 30;

/** It takes the tap that dismisses it, which must not reach a control underneath. */
export function ToastCard({ id, title, detail = "", failure }: ShownToast): ReactNode {
  const { colours } = useLook();
  const cramped = useIsCramped();
  const overlays = useOverlays();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
    const timer = setTimeout(
      () => overlays.dismissToast(id),
      DURATION_MS.toast + detail.length * READING_MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [overlays, id, title, detail]);

  return (
    <View role="alert" testID="toast">
      <Touchable
        onPress={() => overlays.dismissToast(id)}
        style={[styles.toast, { backgroundColor: colours.ink }]}
      >
        <Line>
          {!cramped && (
            <GlyphChip
              glyph={failure ? "alert" : "check"}
              fill={failure ? colours.danger : colours.good}
              ink={colours.onInk}
            />
          )}
          <Rest>
            <Txt kind="strong" tone="onInk">
              {title}
            </Txt>
            {detail !== "" && <Txt tone="onInk">{detail}</Txt>}
          </Rest>
        </Line>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({ toast: { padding: SPACE.inset, borderRadius: RADIUS.card } });
