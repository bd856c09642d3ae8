import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Line } from "../../design-system/atoms/line";
import { Txt } from "../../design-system/atoms/txt";
import { useLook } from "../../design-system/theme/theme";
import { RADIUS, SIZE, SPACE } from "../../design-system/tokens/measures";
import { isEngaged } from "../../domain/link/link-status";
import { useLinkStatus, useUnitPart } from "../../hooks/selectors";

export function LinkChip(): ReactNode {
  const { t } = useTranslation();
  const { colours } = useLook();
  const status = useLinkStatus();
  const volts = useUnitPart((unit) => unit.volts);
  const connected = status.phase === "connected";
  const tone = connected ? "good" : isEngaged(status) ? "caution" : "danger";
  const reading =
    connected && typeof volts === "number" ? ` · ${t("common.volts", { value: volts })}` : "";
  return (
    <Line
      testID="link-state"
      style={[styles.chip, !connected && [styles.pill, { backgroundColor: colours.card }]]}
    >
      <View style={[styles.dot, { backgroundColor: colours[tone] }]} />
      <Txt
        kind={connected ? "reading" : "state"}
        tone={connected ? "muted" : tone}
        aria-live={connected ? "off" : "polite"}
        style={styles.words}
      >
        {t(`link.phases.${status.phase}`) + reading}
      </Txt>
    </Line>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: "flex-start", gap: SPACE.tight, paddingVertical: 1 },
  pill: { paddingHorizontal: SIZE.dot, borderRadius: RADIUS.round },
  dot: { width: SIZE.dot, height: SIZE.dot, borderRadius: RADIUS.round },
  words: { textTransform: "none" },
});
