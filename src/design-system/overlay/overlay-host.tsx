import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useContentWidth } from "../molecules/page";
import { SIZE, SPACE } from "../tokens/measures";
import { Overlays, OverlaysContext } from "./overlays";
import { Sheet } from "./sheet";
import { ToastCard } from "./toast-card";

export function OverlayHost({
  closeLabel,
  children,
}: {
  closeLabel: string;
  children: ReactNode;
}): ReactNode {
  const [overlays] = useState(() => new Overlays());
  const { sheet, toasts } = useStore(overlays.store);
  const { top, bottom } = useSafeAreaInsets();
  const width = useContentWidth();
  // Clear of the sheet if there is one, else of the page's main action.
  const place = sheet ? { top: top + SPACE.gap } : { bottom: bottom + SIZE.action + SPACE.section };

  return (
    <OverlaysContext value={overlays}>
      {/* Never flattened: regrouping native views would cancel the touch that opened the sheet. */}
      <View aria-hidden={sheet !== null} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {sheet && <Sheet key={sheet.label} {...sheet} closeLabel={closeLabel} />}
      <View style={[styles.toasts, place, { width }]}>
        {toasts.map((toast) => (
          <ToastCard key={toast.id} {...toast} />
        ))}
      </View>
    </OverlaysContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  toasts: { position: "absolute", alignSelf: "center", gap: SPACE.tight },
});
