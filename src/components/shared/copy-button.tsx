import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, type ActionButtonProps } from "../../design-system/atoms/action-button";
import { useOverlays } from "../../design-system/overlay/overlays";
import { useApp } from "../../hooks/app-context";

export function CopyButton({
  text,
  weight,
}: { text(): string } & Pick<ActionButtonProps, "weight">): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useApp().device;
  const overlays = useOverlays();
  const copy = async (): Promise<void> => {
    const copied = await clipboard.copy(text());
    overlays.toast({ title: t(copied ? "common.copied" : "common.copyFailed"), failure: !copied });
  };
  return (
    <ActionButton label={t("common.copy")} glyph="content-copy" weight={weight} onPress={copy} />
  );
}
