import { useStore } from "zustand";
import type { LinkStatus } from "../domain/link/link-status";
import type { Unit } from "../domain/units/unit";
import { useApp } from "./app-context";

export function useLinkStatus(): LinkStatus {
  return useStore(useApp().link.store, ({ status }) => status);
}

export function useIsConnected(): boolean {
  return useStore(useApp().link.store, ({ status }) => status.phase === "connected");
}

/** A unit's record changes every second, so pick only what is shown. */
export function useUnitPart<T>(pick: (unit: Unit) => T): T | undefined {
  const { link, units } = useApp();
  const unitId = useStore(link.store, (snapshot) => snapshot.unitId);
  return useStore(units.store, () => {
    const unit = units.find(unitId);
    return unit && pick(unit);
  });
}

export function useUnit(): Unit | undefined {
  return useUnitPart((unit) => unit);
}

/** Until a unit is saved, its name is the one it advertised. */
export function useUnitName(): string | undefined {
  const { link, scanner } = useApp();
  const advertised = useStore(
    scanner.store,
    ({ sightings }) => sightings.find(({ id }) => id === link.unitId)?.name,
  );
  return useUnitPart(({ name }) => name) ?? advertised ?? undefined;
}
