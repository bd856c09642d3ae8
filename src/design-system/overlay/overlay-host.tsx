import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useContentWidth } from "../molecules/page";
import { SIZE, SPACE } from "../tokens/measures";
import { Overlays, OverlaysContext, useOverlays } from "./overlays";
import { Sheet } from "./sheet";
import { TapShield } from "./tap-shield";
import { ToastCard } from "./toast-card";

function ToastStack(): ReactNode {
  const overlays = useOverlays();
  const { sheet, toasts } = useStore(overlays.store);
  const lift = useStore(overlays.lowered) > 0 ? SPACE.gap : SIZE.action + SPACE.section;
  const { top, bottom } = useSafeAreaInsets();
  const place = sheet ? { top: top + SPACE.gap } : { bottom: bottom + lift };
  return (
    <View style={[styles.toasts, place, { width: useContentWidth() }]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.id} {...toast} />
      ))}
    </View>
  );
}

export function OverlayHost({
  closeLabel,
  children,
}: {
  closeLabel: string;
  children: ReactNode;
}): ReactNode {
  const [overlays] = useState(() => new Overlays());
  const sheet = useStore(overlays.store, (state) => state.sheet);

  return (
    <OverlaysContext value={overlays}>
      <TapShield>
        {/* Never flattened: regrouping native views would cancel the touch that opened the sheet. */}
        <View aria-hidden={sheet !== null} collapsable={false} style={styles.screens}>
          {children}
        </View>
        {sheet && <Sheet key={sheet.label} {...sheet} closeLabel={closeLabel} />}
        <ToastStack />
      </TapShield>
    </OverlaysContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  toasts: { position: "absolute", alignSelf: "center", gap: SPACE.tight },
});
