import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "../../src/design-system/atoms/action-button";
import { Rest } from "../../src/design-system/atoms/line";
import { Surface } from "../../src/design-system/atoms/surface";
import { Txt } from "../../src/design-system/atoms/txt";
import { TextField } from "../../src/design-system/molecules/text-field";
import { RADIUS, SPACE } from "../../src/design-system/tokens/measures";

export function BenchButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <View style={{ flexGrow: 1 }}>
      <ActionButton compact weight="secondary" label={label} onPress={onPress} />
    </View>
  );
}

interface NumberFieldProps {
  label: string;
  value: number | null;
  /** Null when the field is emptied. */
  onChange(value: number | null): void;
}

export function NumberField({ label, value, onChange }: NumberFieldProps): ReactNode {
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null);
  const type = (text: string): void => {
    const number = text.trim() === "" ? null : Number(text.replace(",", "."));
    const usable = Number.isNaN(number) ? value : number;
    setTyped({ text, value: usable });
    onChange(usable);
  };
  // What was typed stays until something else changes the value.
  const text = typed && (typed.value ?? 0) === (value ?? 0) ? typed.text : String(value ?? "");
  return (
    <Surface style={styles.field}>
      <Rest>
        <Txt kind="strong">{label}</Txt>
      </Rest>
      <Rest>
        <TextField
          kind="value"
          ground="page"
          label={label}
          placeholder="none"
          inputMode="decimal"
          value={text}
          onChangeText={type}
        />
      </Rest>
    </Surface>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACE.hair,
    paddingLeft: SPACE.inset,
    borderRadius: RADIUS.control,
  },
});
