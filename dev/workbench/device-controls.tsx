import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { ChoiceRow } from "../../src/design-system/molecules/choice-row";
import { DEVICES, deviceFrame } from "./device-frame";
import { BenchButton } from "./parts";

async function reinstall(): Promise<void> {
  await AsyncStorage.clear();
  location.reload();
}

export function DeviceControls(): ReactNode {
  const { device, way, textScale } = useStore(deviceFrame);
  return (
    <>
      <ChoiceRow
        title="Frame"
        choices={Object.keys(DEVICES) as Array<keyof typeof DEVICES>}
        chosen={device}
        onChoose={(chosen) => deviceFrame.setState({ device: chosen })}
      />
      <ChoiceRow
        title="Way up"
        choices={["portrait", "landscape"] as const}
        chosen={way}
        onChoose={(chosen) => deviceFrame.setState({ way: chosen })}
      />
      <ChoiceRow
        title="Text"
        choices={[1, 1.3, 1.6, 2]}
        chosen={textScale}
        labelOf={(scale) => `${scale * 100} %`}
        onChoose={(chosen) => deviceFrame.setState({ textScale: chosen })}
      />
      <BenchButton label="Reset to a fresh install" onPress={reinstall} />
    </>
  );
}
