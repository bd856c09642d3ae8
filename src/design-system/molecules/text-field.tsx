import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { Line } from "../atoms/line";
import { Txt, typeStyle } from "../atoms/txt";
import { useLook } from "../theme/theme";
import type { ColourName } from "../tokens/colours";
import { RADIUS, SIZE, SPACE } from "../tokens/measures";
import { LARGEST_TEXT_SCALE } from "../tokens/type";

interface TextFieldProps extends TextInputProps {
  label: string;
  kind?: "strong" | "value";
  ground?: ColourName;
  /** Shown at the field's end, such as a count. */
  note?: string;
  error?: string | null;
}

export function TextField({
  label,
  kind = "strong",
  ground = "card",
  note,
  error,
  ...input
}: TextFieldProps): ReactNode {
  const { colours, textFactor } = useLook();
  const [focused, setFocused] = useState(false);
  // iOS pushes the text of an input off centre when it has a line height.
  const { lineHeight: _, ...type } = typeStyle(kind, textFactor);
  const borderColor = colours[error ? "danger" : focused ? "ink" : ground];
  return (
    <View style={styles.field}>
      <Line style={[styles.box, { backgroundColor: colours[ground], borderColor }]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          placeholderTextColor={colours.muted}
          returnKeyType="done"
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, type, { color: colours.ink }]}
          {...input}
        />
        {note && (
          <Txt kind="reading" tone={error ? "danger" : "muted"}>
            {note}
          </Txt>
        )}
      </Line>
      {error && (
        <Txt role="alert" aria-live="polite" tone="danger">
          {error}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  box: { paddingHorizontal: SPACE.inset, borderRadius: RADIUS.control, borderWidth: SIZE.outline },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.action - 2 * SIZE.outline,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
