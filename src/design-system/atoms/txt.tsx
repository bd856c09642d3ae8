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
  /** Keeps the kind's own line height at another size, so that its neighbours stay put. */
  keepLine?: boolean;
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

export function Txt({
  kind = "body",
  tone = "ink",
  size,
  keepLine,
  style,
  ...text
}: TxtProps): ReactNode {
  const { colours, textFactor } = useLook();
  const type = typeStyle(kind, textFactor, size);
  if (keepLine) type.lineHeight = typeStyle(kind, textFactor).lineHeight;
  return (
    <Text
      maxFontSizeMultiplier={TYPE[kind].growsTo ?? LARGEST_TEXT_SCALE}
      style={[type, { color: colours[tone] }, style]}
      {...text}
    />
  );
}
