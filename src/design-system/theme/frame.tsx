import { createContext, type ReactNode, use, useState } from "react";
import { View } from "react-native";
import { useLook } from "./theme";

interface FrameSize {
  width: number;
  height: number;
}

/** Below this much width per unit of text size, what sits side by side is stacked. */
const ROOMY_WIDTH = 290;

const FrameContext = createContext<FrameSize>({ width: 0, height: 0 });

/** Measures the room the app really has, which in split screen is not the window's. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const { colours } = useLook();
  const [size, setSize] = useState<FrameSize | null>(null);
  return (
    <View
      testID="frame"
      style={{ flex: 1, overflow: "hidden", backgroundColor: colours.page }}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        if (width !== size?.width || height !== size.height) setSize({ width, height });
      }}
    >
      {size && <FrameContext value={size}>{children}</FrameContext>}
    </View>
  );
}

export function useFrame(): FrameSize {
  return use(FrameContext);
}

export function useIsCramped(needed: number = ROOMY_WIDTH): boolean {
  return useFrame().width / useLook().textScale < needed;
}
