import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Touchable } from "../../design-system/atoms/touchable";
import { useApp } from "../../hooks/app-context";
import { WeightSummary } from "./weight-summary";

export function WeightCard({ onPress }: { onPress(): void }): ReactNode {
  const weighing = useStore(useApp().scale.store);
  return (
    <Touchable testID="weight-card" onPress={onPress}>
      <WeightSummary size="card" reading={weighing.kind === "read" ? weighing.reading : null} />
    </Touchable>
  );
}
