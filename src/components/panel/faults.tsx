import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { Glyph } from "../../design-system/atoms/glyph";
import { Line } from "../../design-system/atoms/line";
import { Txt, typeStyle } from "../../design-system/atoms/txt";
import { Callout } from "../../design-system/molecules/callout";
import { useLook } from "../../design-system/theme/theme";
import { RADIUS, SIZE, SPACE } from "../../design-system/tokens/measures";
import { useApp } from "../../hooks/app-context";
import { faultOf } from "../../presentation/tile-view";
import { type FaultWords, faultWords } from "./panel-messages";

function useFaults(): FaultWords[] {
  const { t } = useTranslation();
  const { panel, controls } = useApp();
  const resolved = useStore(panel.store);
  const faults = useStore(
    controls.store,
    useShallow((entries) => resolved.channels.map(({ channel }) => faultOf(entries[channel]))),
  );
  return resolved.channels.flatMap((channel, index) => {
    const fault = faults[index];
    return fault ? faultWords(t, resolved.buttons, channel, fault) : [];
  });
}

/** Its room is always kept: a fault that moved the grid would put another tile under the next tap. */
export function FaultStrip(): ReactNode {
  const { t } = useTranslation();
  const { colours, textScale } = useLook();
  const titles = useFaults().map(({ title }) => title);
  const count = titles.length;
  return (
    <View
      style={[
        styles.room,
        { height: (typeStyle("notice", textScale).lineHeight ?? 0) + SPACE.gap },
      ]}
    >
      {count > 0 && (
        <Line
          testID="fault-strip"
          accessible
          role="alert"
          aria-live="polite"
          style={[styles.strip, { backgroundColor: colours.danger }]}
        >
          <Glyph name="alert" colour={colours.onInk} size={SIZE.smallGlyph} />
          <Txt kind="notice" tone="onInk" numberOfLines={1} style={styles.words}>
            {[...(count > 1 ? [t("panel.faultCount", { count })] : []), ...titles].join(" · ")}
          </Txt>
        </Line>
      )}
    </View>
  );
}

/** Each fault in full, after the last tile. */
export function FaultDetails(): ReactNode {
  return useFaults().map(({ channel, label, meaning }) => (
    <Callout key={channel} glyph="alert" title={label} body={meaning} />
  ));
}

const styles = StyleSheet.create({
  room: { marginTop: -SPACE.gap, marginBottom: SPACE.tight },
  strip: { flex: 1, gap: SPACE.tight, paddingHorizontal: SPACE.gap, borderRadius: RADIUS.round },
  words: { flexShrink: 1 },
});
