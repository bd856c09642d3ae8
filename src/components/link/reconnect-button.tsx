import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../design-system/atoms/action-button";
import { useApp } from "../../hooks/app-context";

export function ReconnectButton(): ReactNode {
  const { t } = useTranslation();
  const { link } = useApp();
  return (
    <ActionButton
      label={t("link.reconnect")}
      glyph="refresh"
      onPress={() => link.unitId !== null && link.connect(link.unitId)}
    />
  );
}
