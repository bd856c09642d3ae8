import type { Flash } from "./flash";
import type { Outputs } from "./outputs";
import type { WireMessage } from "./unit-framing";
import type { UnitConditions, UnitSpec } from "./unit-spec";

const FAULT_DIGITS: Readonly<Record<string, string>> = {
  none: "0",
  overcurrent: "1",
  open: "2",
  lockout: "3",
};

/** The parts of a unit that its messages describe. */
export interface UnitBody {
  spec: UnitSpec;
  conditions: UnitConditions;
  outputs: Outputs;
  flash: Flash;
  layout: { bytes: Uint8Array; version: number; crc: number };
  up(): number;
}

export function statusReport(unit: UnitBody): WireMessage {
  const all = Object.values(unit.outputs.store.getState())
    .map(
      ({ on, lvl, fault }) =>
        ((on ? 128 : 0) + lvl).toString(16).padStart(2, "0") + (FAULT_DIGITS[fault] ?? "f"),
    )
    .join("");
  return {
    t: "status",
    up: Math.floor(unit.up()),
    volts: unit.conditions.volts,
    layout: unit.layout.version,
    all,
  };
}

export function infoReport(
  { spec, conditions, outputs, flash }: UnitBody,
  mtu: number,
): WireMessage {
  const channels: Record<string, number[]> = { toggle: [], dimmer: [], momentary: [] };
  for (const [ch, { kind }] of outputs.wires) channels[kind]?.push(ch);
  return {
    t: "info",
    proto: conditions.protocol,
    sn: spec.serial,
    name: spec.name,
    kind: spec.kind,
    fw: flash.running.version,
    img: flash.running.hash,
    mtu,
    system: spec.system,
    channels,
    url: spec.kind === "gateway" ? spec.pageUrl : undefined,
  };
}

export function weighReport({
  conditions: { weights, scaleSilent },
}: UnitBody): WireMessage | null {
  if (!weights || scaleSilent) return null;
  const { front, rear, max } = weights;
  return { t: "weigh", front, rear, total: front + rear, max };
}
