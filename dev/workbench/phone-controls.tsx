import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Surface } from "../../src/design-system/atoms/surface";
import { ChoiceRow } from "../../src/design-system/molecules/choice-row";
import { FactLine } from "../../src/design-system/molecules/fact-line";
import { SwitchRow } from "../../src/design-system/molecules/switch-row";
import { WIFI_MODES } from "../stand-ins/simulated-phone";
import { NumberField } from "./parts";
import type { World } from "./world";

const PHONE_SWITCHES = [
  ["inForeground", "App in front"],
  ["mailAccount", "Mail account"],
  ["musicPlaying", "Music playing"],
  ["airplaneMode", "Airplane mode"],
] as const;

export function PhoneControls({ world: { phone } }: { world: World }): ReactNode {
  const state = useStore(phone.store);
  return (
    <>
      {PHONE_SWITCHES.map(([name, title]) => (
        <SwitchRow
          key={name}
          title={title}
          on={state[name]}
          onChange={(on) => phone.set({ [name]: on })}
        />
      ))}
      <ChoiceRow
        title="Gateway Wi-Fi"
        choices={WIFI_MODES}
        chosen={state.gatewayWifi}
        onChoose={(gatewayWifi) => phone.set({ gatewayWifi })}
      />
      <NumberField
        label="Phone charge, %"
        value={state.batteryPercent}
        onChange={(batteryPercent) => phone.set({ batteryPercent })}
      />
      <Surface>
        <FactLine label="Clicks played" value={String(state.clicks)} />
        <FactLine label="Last haptic" value={state.lastHaptic ?? "none"} />
        <FactLine label="Screen kept on" value={state.keptAwake > 0 ? "yes" : "no"} />
        <FactLine label="System page opened" value={state.openedSettings ?? "none"} />
        <FactLine label="Mail composed" value={state.composed?.subject ?? "none"} />
      </Surface>
    </>
  );
}
