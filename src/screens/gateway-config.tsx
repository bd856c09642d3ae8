import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PageVisit } from "../components/gateway/page-visit";
import { SubPage } from "../components/shared/sub-page";
import { Placard } from "../design-system/molecules/placard";
import { gatewayPageOf } from "../domain/units/gateway-page";
import { useUnitName, useUnitPart } from "../hooks/selectors";

export function GatewayConfig(): ReactNode {
  const { t } = useTranslation();
  const page = gatewayPageOf(useUnitPart(({ pageUrl }) => pageUrl));
  return (
    <SubPage wide title={t("gateway.title")} status={useUnitName()}>
      {page ? (
        <PageVisit key={page.url} {...page} />
      ) : (
        <Placard glyph="web" mood="caution" title={t("settings.needsAddress")} />
      )}
    </SubPage>
  );
}
