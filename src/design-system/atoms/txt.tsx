import type { ReactNode } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";
import { useLook } from "../theme/theme";
import type { ColourName } from "../tokens/colours";
import { LARGEST_TEXT_SCALE, TYPE, type TypeName } from "../tokens/type";

interface TxtProps extends TextProps {
  kind?: TypeName;
  tone?: ColourName;
  /** In place of the kind's own, where a layout has worked out what fits. */
  size?: number;
}

export function typeStyle(
  kind: TypeName,
  textFactor: number,
  size: number = TYPE[kind].size,
): TextStyle {
  const { face, leading, tracking = 0, caps, growsTo = LARGEST_TEXT_SCALE } = TYPE[kind];
  const fontSize = size * Math.min(textFactor, growsTo);
  return {
    fontFamily: face,
    fontSize,
    lineHeight: Math.round(fontSize * leading),
    letterSpacing: fontSize * tracking,
    textTransform: caps ? "uppercase" : undefined,
  };
}

export function Txt({ kind = "body", tone = "ink", size, style, ...text }: TxtProps): ReactNode {
  const { colours, textFactor } = useLook();
  return (
    <Text
      maxFontSizeMultiplier={TYPE[kind].growsTo ?? LARGEST_TEXT_SCALE}
      style={[typeStyle(kind, textFactor, size), { color: colours[tone] }, style]}
      {...text}
    />
  );
}
