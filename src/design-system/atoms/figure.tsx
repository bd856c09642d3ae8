import type { ReactNode } from "react";
import type { ColourName } from "../tokens/colours";
import { TYPE } from "../tokens/type";
import { Txt } from "./txt";

const NARROW_SPACE = "\u202f";

interface FigureProps {
  value: string;
  unit?: string;
  kind?: "hero" | "figure";
  tone?: ColourName;
}

/** A heavy numeral with its unit at half size. */
export function Figure({ value, unit, kind = "figure", tone }: FigureProps): ReactNode {
  return (
    <Txt kind={kind} tone={tone}>
      {value}
      {unit && (
        <Txt kind={kind} tone={tone} size={TYPE[kind].size / 2} style={{ lineHeight: undefined }}>
          {NARROW_SPACE + unit}
        </Txt>
      )}
    </Txt>
  );
}
