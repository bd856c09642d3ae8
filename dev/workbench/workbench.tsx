import type { ReactNode } from "react";
import { StyleSheet, useColorScheme, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { Frame } from "../../src/design-system/theme/frame";
import { LookProvider } from "../../src/design-system/theme/theme";
import { SCHEMES } from "../../src/design-system/tokens/colours";
import { RADIUS, SPACE } from "../../src/design-system/tokens/measures";
import { DEVICES, deviceFrame } from "./device-frame";
import { SideBench } from "./side-bench";
import type { World } from "./world";

const WIDE_FROM = 900;
const NARROWEST_BENCH = 400;
const BEZEL = 8;
const SURROUND = 2 * (BEZEL + SPACE.gutter);

interface WorkbenchProps {
  world: World;
  renderApp(textFactor: number): ReactNode;
}

export function Workbench({ world, renderApp }: WorkbenchProps): ReactNode {
  const { bare, device, way, textScale } = useStore(deviceFrame);
  const page = useWindowDimensions();
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  if (bare || page.width < WIDE_FROM) return renderApp(textScale);

  // A frame too large for the window is cut down, never scaled: scaling breaks gestures.
  const [short, long] = DEVICES[device];
  const width = Math.min(
    way === "portrait" ? short : long,
    page.width - NARROWEST_BENCH - SURROUND,
  );
  const height = Math.min(way === "portrait" ? long : short, page.height - SURROUND);
  return (
    <View style={[styles.desk, { backgroundColor: SCHEMES[scheme].raised }]}>
      <View style={styles.bezel}>
        <View testID="device" style={[styles.glass, { width, height }]}>
          {renderApp(textScale)}
        </View>
      </View>
      <LookProvider scheme={scheme}>
        <Frame>
          <SideBench world={world} />
        </Frame>
      </LookProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: "row" },
  bezel: {
    alignSelf: "center",
    margin: SPACE.gutter,
    padding: BEZEL,
    borderRadius: RADIUS.sheet + BEZEL,
    backgroundColor: "black",
  },
  glass: { borderRadius: RADIUS.sheet, overflow: "hidden" },
});
