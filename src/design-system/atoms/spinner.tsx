import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

/** Always beside words that say what is going on, so a screen reader skips it. */
export function Spinner({ colour }: { colour: string }): ReactNode {
  return <ActivityIndicator aria-hidden color={colour} />;
}
