import { dequal } from "dequal/lite";
import { useState } from "react";
import { readColour } from "../../domain/layout/colours";
import { readLabel, type TypedLabel } from "../../domain/layout/label";
import type { ButtonLook } from "../../domain/layout/resolve-panel";

interface LookDraft {
  /** Label and colour are as typed. */
  typed: ButtonLook;
  change(changes: Partial<ButtonLook>): void;
  label: TypedLabel;
  /** What is typed, with the saved colour standing in for one that cannot be read. */
  look: ButtonLook;
  valid: boolean;
  edited: boolean;
}

export function useLookDraft({
  label: savedLabel,
  icon,
  colour: savedColour,
  channel,
}: ButtonLook): LookDraft {
  const saved = { label: savedLabel, icon, colour: savedColour, channel };
  // Only what the user touched, so that the rest follows a layout that arrives meanwhile.
  const [changes, setChanges] = useState<Partial<ButtonLook>>({});
  const typed = { ...saved, ...changes };
  const colour = readColour(typed.colour);
  // The unit's own label may be longer than one typed here.
  const label = {
    ...readLabel(typed.label),
    ...(typed.label === savedLabel && { label: savedLabel, problem: null }),
  };
  const look = { ...typed, label: label.label, colour: colour ?? savedColour };
  const valid = colour !== null && label.problem === null;
  return {
    typed,
    change: (more) => setChanges((earlier) => ({ ...earlier, ...more })),
    label,
    look,
    valid,
    edited: !valid || !dequal(look, saved),
  };
}
