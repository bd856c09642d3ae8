type OutputKind = "toggle" | "dimmer" | "momentary";

export interface Wire {
  kind: OutputKind;
  groups: Set<string>;
}

const KINDS: readonly OutputKind[] = ["toggle", "dimmer", "momentary"];

/** What the desktop software would have flashed along with this layout; null if it is unreadable. */
export function wiringOf(layoutText: string): Map<number, Wire> | null {
  let buttons: unknown;
  try {
    ({ buttons } = JSON.parse(layoutText.trim()));
  } catch {
    return null;
  }
  if (!Array.isArray(buttons)) return null;

  const wires = new Map<number, Wire>();
  for (const button of buttons) {
    const ch = Number(button?.ch ?? Number.NaN);
    const kind = KINDS.find((name) => name === String(button?.type).trim().toLowerCase());
    if (!kind || !Number.isInteger(ch) || ch < 0 || ch > 63) continue;
    const wire = wires.get(ch) ?? { kind, groups: new Set() };
    if (KINDS.indexOf(kind) > KINDS.indexOf(wire.kind)) wire.kind = kind;
    const group = String(button.interlockGroup ?? "");
    if (group) wire.groups.add(group);
    wires.set(ch, wire);
  }
  return new Map([...wires].sort(([a], [b]) => a - b));
}

const VERSION_FIELD = /("v"\s*:\s*"?)(\d+)/;

/** By pattern, so that a layout which is broken further on still has its version. */
export function versionOf(layoutText: string): number | null {
  const digits = VERSION_FIELD.exec(layoutText)?.[2];
  return digits ? Number(digits) : null;
}

export function withVersion(layoutText: string, version: number): string {
  return layoutText.replace(VERSION_FIELD, (_, field: string) => `${field}${version}`);
}
