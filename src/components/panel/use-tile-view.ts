import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import { useApp } from "../../hooks/app-context";
import { useIsConnected } from "../../hooks/selectors";
import { type TileView, tileView } from "../../presentation/tile-view";

/** Follows this button's channel and no other. */
export function useTileView(button: PanelButton): TileView {
  const { t } = useTranslation();
  const entry = useStore(useApp().controls.store, (channels) => channels[button.channel]);
  return tileView(t, button, entry, useIsConnected());
}
