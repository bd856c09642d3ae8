import type { ReactNode } from "react";
import { useStore } from "zustand";
import { ChoiceRow } from "../../src/design-system/molecules/choice-row";
import { SwitchRow } from "../../src/design-system/molecules/switch-row";
import { PROFILE_NAMES } from "../simulation/link-profiles";
import { PAIRING_MODES } from "../simulation/phone-radio";
import type { SimulatedUnit } from "../simulation/simulated-unit";
import { BenchButton, NumberField } from "./parts";
import { addVans, type World } from "./world";

export function LinkControls({ world, unit }: { world: World; unit: SimulatedUnit }): ReactNode {
  const { radio } = world;
  const { power, permitted, pairing, profile } = useStore(radio.store);
  const { inRange, ignoreCommands, dropAtByte } = useStore(unit.store);
  return (
    <>
      <SwitchRow
        title="Bluetooth off"
        on={power === "off"}
        onChange={(on) => radio.set({ power: on ? "off" : "on" })}
      />
      <SwitchRow
        title="Permission denied"
        on={!permitted}
        onChange={(on) => radio.set({ permitted: !on })}
      />
      <SwitchRow title="Out of range" on={!inRange} onChange={(on) => unit.set({ inRange: !on })} />
      <SwitchRow
        title="Ignore commands"
        on={ignoreCommands}
        onChange={(on) => unit.set({ ignoreCommands: on })}
      />
      <ChoiceRow
        title="Pairing"
        choices={PAIRING_MODES}
        chosen={pairing}
        onChoose={(mode) => radio.set({ pairing: mode })}
      />
      <ChoiceRow
        title="Link profile"
        choices={PROFILE_NAMES}
        chosen={profile}
        onChoose={(name) => radio.set({ profile: name })}
      />
      <NumberField
        label="Drop at byte"
        value={dropAtByte}
        onChange={(value) => unit.set({ dropAtByte: value })}
      />
      <BenchButton label="Park twenty more vans" onPress={() => addVans(world, 20)} />
    </>
  );
}
