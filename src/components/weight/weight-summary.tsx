import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bar } from "../../design-system/atoms/bar";
import { Figure } from "../../design-system/atoms/figure";
import { Line } from "../../design-system/atoms/line";
import { Surface } from "../../design-system/atoms/surface";
import { Txt } from "../../design-system/atoms/txt";
import { useLook } from "../../design-system/theme/theme";
import { SPACE } from "../../design-system/tokens/measures";
import type { WeighReading } from "../../domain/weight/weigh-reading";
import { useIsConnected } from "../../hooks/selectors";
import { useAtPresent } from "../../hooks/use-at-present";
import { staleWords, weightView } from "./weight-view";

interface WeightSummaryProps {
  reading: WeighReading | null;
  size: "card" | "hero";
}

/** The total against the maximum. It keeps its height without a reading, so no tile moves. */
export function WeightSummary({ reading, size }: WeightSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { colours } = useLook();
  const stale = useAtPresent((now) => reading && staleWords(t, reading, now));
  const live = useIsConnected() && !stale;
  const view = reading && weightView(t, reading, live);
  const ink = live && view ? "ink" : "muted";
  const hero = size === "hero";
  // The large bar has room to show how much of the load is too much.
  const excess = hero &&
    reading &&
    view?.over && {
      share: reading.maxKg / reading.totalKg,
      fill: colours[ink],
      track: colours.danger,
    };

  const total = (
    <Figure
      kind={hero ? "hero" : "figure"}
      tone={ink}
      value={reading ? t("common.number", { value: reading.totalKg }) : "–"}
      unit={reading ? t("weight.unit") : undefined}
    />
  );
  return (
    <Surface tone={view?.over ? "dangerWash" : "card"} hatched={!live} style={!hero && styles.card}>
      <Line spread style={styles.head}>
        <View style={styles.words}>
          <Txt kind="section" tone={stale ? "caution" : "muted"}>
            {stale ?? t(hero ? "weight.total" : "weight.title")}
          </Txt>
          {hero && total}
          <Txt kind={hero ? "heading" : "strong"} tone={view?.over ? "danger" : ink}>
            {view?.verdict ?? t("weight.unavailable")}
          </Txt>
        </View>
        {!hero && total}
      </Line>
      <Bar
        share={view?.share ?? 0}
        fill={colours[view?.tone ?? "muted"]}
        height={hero ? 28 : 12}
        {...excess}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.inset },
  head: { rowGap: 0 },
  words: { maxWidth: "100%", gap: SPACE.hair },
});
