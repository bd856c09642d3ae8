import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Page, type PageProps } from "../../design-system/molecules/page";
import { useOverlays } from "../../design-system/overlay/overlays";

/** A page with a way back. */
export function SubPage(page: Omit<PageProps, "back">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overlays = useOverlays();
  const hasActions = Boolean(page.actions);
  useFocusEffect(
    useCallback(() => (hasActions ? undefined : overlays.lowerToasts()), [hasActions, overlays]),
  );
  return <Page back={{ label: t("common.back"), onPress: () => navigation.goBack() }} {...page} />;
}
