import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLook } from "../theme/theme";
import { ALPHA, RADIUS } from "../tokens/measures";
import { ListRow, type ListRowProps } from "./list-row";

const KNOB = 26;
const RIM = 3;

interface SwitchRowProps extends Pick<ListRowProps, "title" | "detail" | "glyph" | "disabled"> {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, so a gloved thumb cannot miss it. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps): ReactNode {
  const { colours } = useLook();
  const lever = (
    <View
      style={[
        styles.track,
        on && styles.on,
        row.disabled && styles.disabled,
        { backgroundColor: on ? colours.ink : colours.raised },
      ]}
    >
      <View style={[styles.knob, { backgroundColor: on ? colours.onInk : colours.muted }]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={lever}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 2 * KNOB, padding: RIM, borderRadius: RADIUS.round },
  on: { alignItems: "flex-end" },
  disabled: { opacity: ALPHA.disabled },
  knob: { width: KNOB, height: KNOB, borderRadius: RADIUS.round },
});
