import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Glyph } from "../../design-system/atoms/glyph";
import { Line } from "../../design-system/atoms/line";
import { Surface } from "../../design-system/atoms/surface";
import { Txt } from "../../design-system/atoms/txt";
import { useIsCramped } from "../../design-system/theme/frame";
import { useLook } from "../../design-system/theme/theme";
import { SPACE } from "../../design-system/tokens/measures";

const LONGEST_LARGE_VERSION = 7;

export function VersionPair({
  current,
  offered,
}: {
  current?: string;
  offered?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { colours } = useLook();
  const cramped = useIsCramped();
  const card = (label: string, version = "–"): ReactNode => (
    <Surface accessible style={[styles.card, !cramped && styles.half]}>
      <Txt kind="section" tone="muted">
        {label}
      </Txt>
      <Txt kind={version.length > LONGEST_LARGE_VERSION ? "heading" : "figure"}>{version}</Txt>
    </Surface>
  );
  return (
    <Line spread={cramped}>
      {card(t("firmware.current"), current)}
      {!cramped && <Glyph name="arrow-right" colour={colours.muted} />}
      {card(t("firmware.offered"), offered)}
    </Line>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: SPACE.inset, gap: SPACE.hair },
  half: { flexBasis: 0, alignSelf: "stretch" },
});
