import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Figure } from "../../design-system/atoms/figure";
import { Glyph } from "../../design-system/atoms/glyph";
import { Line } from "../../design-system/atoms/line";
import { Surface } from "../../design-system/atoms/surface";
import { Txt } from "../../design-system/atoms/txt";
import { useLook } from "../../design-system/theme/theme";
import { SPACE } from "../../design-system/tokens/measures";
import type { WeighReading } from "../../domain/weight/weigh-reading";

export function AxleLoads({ frontAxleKg, rearAxleKg, totalKg }: WeighReading): ReactNode {
  const { t } = useTranslation();
  const { colours } = useLook();
  const frontPercent = Math.round((100 * frontAxleKg) / totalKg);
  const axles = [
    { name: t("weight.front"), kg: frontAxleKg, percent: frontPercent },
    { name: t("weight.rear"), kg: rearAxleKg, percent: 100 - frontPercent },
  ];
  return (
    <Surface>
      <View style={styles.vehicle}>
        <Glyph name="van-utility" colour={colours.line} size={200} />
      </View>
      <Line spread>
        {axles.map(({ name, kg, percent }) => (
          <View key={name} accessible style={styles.axle}>
            <Txt kind="section" tone="muted">
              {name}
            </Txt>
            <Figure value={t("common.number", { value: kg })} unit={t("weight.unit")} />
            <Txt kind="reading" tone="muted">
              {t("common.percent", { value: percent })}
            </Txt>
          </View>
        ))}
      </Line>
    </Surface>
  );
}

const styles = StyleSheet.create({
  // Mirrored, so that its front stands over the front axle's figure.
  vehicle: { alignItems: "center", marginVertical: -SPACE.section, transform: [{ scaleX: -1 }] },
  axle: { flexGrow: 1, alignItems: "center", gap: SPACE.hair },
});
