import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { SubPage } from "../components/shared/sub-page";
import { AxleLoads } from "../components/weight/axle-loads";
import { WeightSummary } from "../components/weight/weight-summary";
import { Surface } from "../design-system/atoms/surface";
import { FactLine } from "../design-system/molecules/fact-line";
import { Placard } from "../design-system/molecules/placard";
import { useApp } from "../hooks/app-context";
import { useIsConnected } from "../hooks/selectors";
import { useAtPresent } from "../hooks/use-at-present";
import { ageWords } from "../presentation/age-words";

export function WeightDetail(): ReactNode {
  const { t } = useTranslation();
  const weighing = useStore(useApp().scale.store);
  const connected = useIsConnected();
  const age = useAtPresent((now) =>
    weighing.kind === "read" ? ageWords(t, now - weighing.reading.readAt, "seconds") : "",
  );

  if (weighing.kind !== "read") {
    return (
      <SubPage title={t("weight.title")}>
        <Placard
          glyph="weight"
          mood="caution"
          title={t("weight.unavailable")}
          body={t(`weight.why.${connected ? weighing.kind : "offline"}`)}
        />
      </SubPage>
    );
  }
  const { reading } = weighing;
  return (
    <SubPage
      title={t("weight.title")}
      status={t("weight.readAt", {
        time: t("common.time", { value: new Date(reading.readAt) }),
        age,
      })}
    >
      <WeightSummary size="hero" reading={reading} />
      <AxleLoads {...reading} />
      <Surface>
        <FactLine label={t("weight.maximum")} value={t("weight.kg", { value: reading.maxKg })} />
      </Surface>
      <Surface>
        <FactLine
          label={t("weight.payloadLeft")}
          value={t("weight.kg", { value: reading.payloadLeftKg })}
          tone={reading.payloadLeftKg < 0 ? "danger" : "ink"}
        />
      </Surface>
    </SubPage>
  );
}
