import { BUTTON_COLOURS } from "../../src/domain/layout/colours";

const KINDS = [
  { type: "toggle", label: "Work light", icon: "work-light" },
  { type: "toggle", label: "Roof fan", icon: "fan" },
  { type: "dimmer", label: "Cabin light", icon: "light" },
  { type: "momentary", label: "Winch", icon: "winch" },
] as const;

/** A compact layout of any size, for trying the limits. Past 64 buttons, channels repeat. */
export function generatedLayout(buttonCount: number, version: number): string {
  const colours = Object.values(BUTTON_COLOURS);
  const buttons = Array.from({ length: buttonCount }, (_, index) => {
    const { type, label, icon } = KINDS[index % KINDS.length] ?? KINDS[0];
    const colour = colours[index % colours.length];
    return { id: `b${index}`, ch: index % 64, type, label: `${label} ${index + 1}`, icon, colour };
  });
  return JSON.stringify({ v: version, cols: 3, buttons });
}
