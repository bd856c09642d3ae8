import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { ActionButton } from "../../src/design-system/atoms/action-button";
import { TextField } from "../../src/design-system/molecules/text-field";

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
    <TextField
      kind="value"
      label={label}
      note={label}
      placeholder="none"
      inputMode="decimal"
      value={text}
      onChangeText={type}
    />
  );
}
