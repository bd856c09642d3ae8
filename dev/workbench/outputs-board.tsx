import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { GlyphChip } from "../../src/design-system/atoms/glyph-chip";
import { Line, Rest } from "../../src/design-system/atoms/line";
import { Surface } from "../../src/design-system/atoms/surface";
import { Touchable } from "../../src/design-system/atoms/touchable";
import { Txt } from "../../src/design-system/atoms/txt";
import { useLook } from "../../src/design-system/theme/theme";
import { SPACE } from "../../src/design-system/tokens/measures";
import { knownIcon } from "../../src/domain/layout/icons";
import type { LayoutButton } from "../../src/domain/layout/layout";
import { readLayout } from "../../src/domain/layout/read-layout";
import { ICON_GLYPHS } from "../../src/presentation/icon-glyphs";
import { inkOn } from "../../src/presentation/ink";
import type { SimulatedUnit } from "../simulation/simulated-unit";

const FAULT_CYCLE = ["none", "overcurrent", "open", "lockout"];
const LAMP = 32;

interface OutputLineProps {
  unit: SimulatedUnit;
  ch: number;
  button: LayoutButton | undefined;
}

function OutputLine({ unit, ch, button }: OutputLineProps): ReactNode {
  const { colours } = useLook();
  const state = useStore(unit.outputs.store, (outputs) => outputs[ch]);
  if (!state) return null;
  const { on, lvl, fault } = state;
  const faulty = fault !== "none";
  const colour = button?.colour ?? colours.brand;
  return (
    <Line testID={`output-${ch}`}>
      <GlyphChip
        size={LAMP}
        glyph={ICON_GLYPHS[knownIcon(button?.icon ?? "")]}
        fill={on ? colour : colours.page}
        ink={on ? inkOn(colour) : colours.muted}
      />
      <Rest>
        <Txt kind="label" numberOfLines={1}>{`${ch} · ${button?.label ?? "Unlabelled"}`}</Txt>
      </Rest>
      <Txt kind="state" tone={faulty ? "danger" : on ? "good" : "muted"}>
        {faulty ? fault : on ? `${lvl} %` : "off"}
      </Txt>
      <Touchable
        role="switch"
        aria-checked={on}
        aria-label={`Wall switch ${ch}`}
        onPress={() => unit.outputs.drive(ch, !on)}
      >
        <GlyphChip
          size={LAMP}
          glyph="power"
          {...(on && { fill: colours.ink, ink: colours.onInk })}
        />
      </Touchable>
      <Touchable
        aria-label={`Next fault on ${ch}`}
        onPress={() =>
          unit.outputs.setFault(ch, FAULT_CYCLE[FAULT_CYCLE.indexOf(fault) + 1] ?? "none")
        }
      >
        <GlyphChip
          size={LAMP}
          glyph="alert"
          {...(faulty && { fill: colours.danger, ink: colours.onInk })}
        />
      </Touchable>
    </Line>
  );
}

/** The vehicle's outputs as they really are, whatever the app believes. */
export const OutputsBoard = memo(function OutputsBoard({
  unit,
}: {
  unit: SimulatedUnit;
}): ReactNode {
  const { phones, blinking, booting } = useStore(unit.lamps);
  const reading = readLayout(useStore(unit.layoutFile).bytes);
  const buttons = reading.ok ? reading.content.buttons : [];
  const presence = booting ? "rebooting" : phones > 0 ? "linked to a phone" : "advertising";
  return (
    <Surface style={styles.board}>
      <Line spread>
        <Txt kind="heading">{`${unit.spec.name} outputs`}</Txt>
        {blinking && (
          <Txt kind="state" tone="caution">
            LED blinking
          </Txt>
        )}
      </Line>
      <Line spread>
        <Txt kind="reading" tone="muted">{`${unit.spec.serial} · ${presence}`}</Txt>
        <Txt kind="reading" tone="muted">
          wall fault
        </Txt>
      </Line>
      {[...unit.outputs.wires.keys()].map((ch) => (
        <OutputLine
          key={ch}
          unit={unit}
          ch={ch}
          button={buttons.find(({ channel }) => channel === ch)}
        />
      ))}
    </Surface>
  );
});

const styles = StyleSheet.create({ board: { gap: SPACE.tight } });
