import type { Unit } from "../units/unit";

const LOWEST_VOLTS_PER_12 = 11.5;
const LOWEST_PHONE_PERCENT = 20;

export interface PowerGate {
  source: "vehicle" | "phone";
  measured: number | null;
  needed: number;
  open: boolean;
}

export function vehicleGate({
  volts,
  systemVolts,
}: Pick<Unit, "volts" | "systemVolts">): PowerGate {
  const needed = LOWEST_VOLTS_PER_12 * Math.max(1, systemVolts / 12);
  return { source: "vehicle", measured: volts, needed, open: volts !== null && volts >= needed };
}

/** Some tablets on vehicle power report no level, so an unknown one does not block. */
export function phoneGate(percent: number | null): PowerGate {
  const needed = LOWEST_PHONE_PERCENT;
  return {
    source: "phone",
    measured: percent,
    needed,
    open: percent === null || percent >= needed,
  };
}
