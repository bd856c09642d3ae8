import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { DetailsSwitch } from "../components/feedback/details-switch";
import { PreferenceRows } from "../components/settings/preference-rows";
import { UnitSettings } from "../components/settings/unit-settings";
import { SubPage } from "../components/shared/sub-page";
import { Footnote } from "../design-system/molecules/footnote";
import { ListRow } from "../design-system/molecules/list-row";
import { SectionLabel } from "../design-system/molecules/section-label";
import { useApp } from "../hooks/app-context";
import type { RouteProps } from "./routes";

export function Settings({ navigation }: RouteProps<"Settings">): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useApp().device.host;
  const [withDetails, setWithDetails] = useState(false);
  return (
    <SubPage title={t("settings.title")}>
      <PreferenceRows />
      <UnitSettings
        open={(screen) => navigation.navigate(screen)}
        onForgotten={() => navigation.popToTop()}
      />
      <SectionLabel>{t("settings.help")}</SectionLabel>
      <ListRow
        opens
        glyph="email-outline"
        title={t("feedback.title")}
        onPress={() => navigation.navigate("SendFeedback", { withDetails })}
      />
      <DetailsSwitch on={withDetails} onChange={setWithDetails} />
      <Footnote>{t("settings.about", { version: appVersion })}</Footnote>
    </SubPage>
  );
}
