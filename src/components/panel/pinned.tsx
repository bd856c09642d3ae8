import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useFrame } from "../../design-system/theme/frame";
import { RADIUS, SPACE } from "../../design-system/tokens/measures";

const MOST_OF_THE_HEIGHT = 0.28;

/** Keeps a message in view beside the grid without letting large text crowd the grid out. */
export function Pinned({
  side,
  children,
}: {
  side: "above" | "below";
  children: ReactNode;
}): ReactNode {
  const maxHeight = useFrame().height * MOST_OF_THE_HEIGHT;
  const margin = side === "above" ? { marginBottom: SPACE.gap } : { marginVertical: SPACE.tight };
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={[{ maxHeight, flexGrow: 0, borderRadius: RADIUS.control }, margin]}
    >
      {children}
    </ScrollView>
  );
}
