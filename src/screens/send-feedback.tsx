import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { DetailsSwitch } from "../components/feedback/details-switch";
import { CopyButton } from "../components/shared/copy-button";
import { SubPage } from "../components/shared/sub-page";
import { ActionButton } from "../design-system/atoms/action-button";
import { Surface } from "../design-system/atoms/surface";
import { Txt } from "../design-system/atoms/txt";
import { Callout } from "../design-system/molecules/callout";
import { SectionLabel } from "../design-system/molecules/section-label";
import { useApp } from "../hooks/app-context";
import { linkReport } from "../presentation/link-report";
import type { RouteProps } from "./routes";

export function SendFeedback({ navigation, route }: RouteProps<"SendFeedback">): ReactNode {
  const { t } = useTranslation();
  const { device, link, linkLog, units } = useApp();
  const { appVersion: version, system, feedbackAddress: recipient } = device.host;
  const { withDetails } = route.params;
  const [outcome, setOutcome] = useState<"opened" | "unavailable">("opened");

  const unit = units.find(link.unitId);
  const details = withDetails && unit && linkReport(t, unit, link.status, linkLog.store.getState());
  const subject = t("feedback.subject");
  const body = [`${t("feedback.prompt")}\n`, t("feedback.signature", { version, system }), details]
    .filter(Boolean)
    .join("\n\n");
  const text = [recipient && t("feedback.to", { address: recipient }), subject, body]
    .filter(Boolean)
    .join("\n\n");

  const compose = async (): Promise<void> =>
    setOutcome(await device.mail.compose({ recipient, subject, body }));
  const onArrival = useEffectEvent(compose);
  useEffect(() => void onArrival(), []);

  return (
    <SubPage
      title={t("feedback.title")}
      actions={
        <>
          <ActionButton label={t("feedback.write")} weight="secondary" onPress={compose} />
          <CopyButton text={() => text} />
        </>
      }
    >
      <Callout
        glyph="email-outline"
        mood={outcome === "opened" ? "plain" : "caution"}
        title={t(`feedback.${outcome}.title`)}
        body={t(`feedback.${outcome}.body`)}
      />
      <DetailsSwitch
        on={withDetails}
        onChange={(on) => navigation.setParams({ withDetails: on })}
      />
      <SectionLabel>{t("feedback.text")}</SectionLabel>
      <Surface>
        <Txt kind="reading" size={13} selectable testID="feedback-text">
          {text}
        </Txt>
      </Surface>
    </SubPage>
  );
}
