import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { LookForm } from "../components/appearance/look-form";
import { SubPage } from "../components/shared/sub-page";
import { Placard } from "../design-system/molecules/placard";
import { useApp } from "../hooks/app-context";
import type { RouteProps } from "./routes";

export function ButtonAppearance({ route }: RouteProps<"ButtonAppearance">): ReactNode {
  const { t } = useTranslation();
  const { panel, link } = useApp();
  // The car can switch units meanwhile, and a draft must not land on another vehicle's button.
  const unitId = useStore(link.store, (snapshot) => snapshot.unitId);
  const button = useStore(panel.store, () => panel.find(route.params.buttonId));
  if (button) {
    // Here and not at the root: this is the only form, and the provider costs a tenth of a launch.
    return (
      <KeyboardProvider preload={false}>
        <LookForm key={unitId} button={button} />
      </KeyboardProvider>
    );
  }
  return (
    <SubPage title={t("panel.editLook")}>
      <Placard
        glyph="view-grid-outline"
        mood="caution"
        title={t("appearance.gone")}
        body={t("appearance.goneBody")}
      />
    </SubPage>
  );
}
