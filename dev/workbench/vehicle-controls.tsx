import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Line } from "../../src/design-system/atoms/line";
import { SectionLabel } from "../../src/design-system/molecules/section-label";
import { SwitchRow } from "../../src/design-system/molecules/switch-row";
import type { SimulatedUnit } from "../simulation/simulated-unit";
import { withVersion } from "../simulation/wiring";
import { pickInBrowser } from "../stand-ins/browser-files";
import { BenchButton, NumberField } from "./parts";

const WEIGHT_FIELDS = [
  ["front", "Front, kg"],
  ["rear", "Rear, kg"],
  ["max", "Limit, kg"],
] as const;

export function VehicleControls({ unit }: { unit: SimulatedUnit }): ReactNode {
  const { volts, weights, scaleSilent, stallLayout } = useStore(unit.store);
  const { bytes, version } = useStore(unit.layoutFile);

  const loadFile = async (): Promise<void> => {
    const file = await pickInBrowser();
    if (file) unit.loadLayout(await file.read());
  };

  return (
    <>
      <NumberField
        label="Vehicle volts"
        value={volts}
        onChange={(value) => unit.set({ volts: value ?? 0 })}
      />
      <Line>
        <BenchButton label="Load a layout file" onPress={loadFile} />
        <BenchButton label="Cut the power" onPress={() => unit.restart()} />
      </Line>
      <NumberField
        label="Layout version"
        value={version}
        onChange={(value) =>
          unit.loadLayout(
            withVersion(new TextDecoder().decode(bytes), Math.abs(Math.round(value ?? 0))),
          )
        }
      />
      <SwitchRow
        title="Stall layout reads"
        on={stallLayout}
        onChange={(on) => unit.set({ stallLayout: on })}
      />
      {weights && (
        <>
          <SectionLabel>Scale</SectionLabel>
          {WEIGHT_FIELDS.map(([part, label]) => (
            <NumberField
              key={part}
              label={label}
              value={weights[part]}
              onChange={(kg) => unit.set({ weights: { ...weights, [part]: kg ?? 0 } })}
            />
          ))}
          <SwitchRow
            title="Silent scale"
            on={scaleSilent}
            onChange={(on) => unit.set({ scaleSilent: on })}
          />
        </>
      )}
    </>
  );
}
