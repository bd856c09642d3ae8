import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Line } from "../atoms/line";
import { Txt } from "../atoms/txt";
import type { ColourName } from "../tokens/colours";
import { SPACE } from "../tokens/measures";

interface FactLineProps {
  label: string;
  value: string;
  tone?: ColourName;
}

export function FactLine({ label, value, tone }: FactLineProps): ReactNode {
  return (
    <Line spread accessible role="group" aria-label={`${label}, ${value}`} style={styles.line}>
      <Txt kind="label" tone="muted" style={styles.words}>
        {label}
      </Txt>
      <Txt kind="value" tone={tone} selectable style={styles.words}>
        {value}
      </Txt>
    </Line>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: SPACE.hair, paddingVertical: SPACE.hair },
  words: { maxWidth: "100%" },
});
