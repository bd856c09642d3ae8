import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Line, Rest } from "../../src/design-system/atoms/line";
import { Surface } from "../../src/design-system/atoms/surface";
import { Txt } from "../../src/design-system/atoms/txt";
import { SwitchRow } from "../../src/design-system/molecules/switch-row";
import { SPACE } from "../../src/design-system/tokens/measures";
import type { SimulatedUnit } from "../simulation/simulated-unit";
import { BenchButton } from "./parts";
import { SAMPLE_FILES } from "./sample-files";
import type { World } from "./world";

function download(name: string, bytes: Uint8Array): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()]));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export function FirmwareControls({
  world,
  unit,
}: {
  world: World;
  unit: SimulatedUnit;
}): ReactNode {
  const crashes = useStore(unit.store, ({ newImageCrashes }) => newImageCrashes);
  return (
    <>
      <SwitchRow
        title="New image crashes"
        on={crashes}
        onChange={(newImageCrashes) => unit.set({ newImageCrashes })}
      />
      <Surface style={{ padding: SPACE.inset }}>
        {Object.entries(SAMPLE_FILES).map(([name, make]) => (
          <Line key={name} role="group" aria-label={name}>
            <Rest>
              <Txt kind="reading">{name}</Txt>
            </Rest>
            <Line>
              <BenchButton label="Share" onPress={() => world.phone.share(name, make())} />
              <BenchButton label="Download" onPress={() => download(name, make())} />
            </Line>
          </Line>
        ))}
      </Surface>
    </>
  );
}
