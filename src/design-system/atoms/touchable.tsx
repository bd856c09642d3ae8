import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useTapShield } from "../overlay/tap-shield";
import { ALPHA } from "../tokens/measures";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  /** The control is still there after its press, so a quick second tap is meant. */
  stays?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ onPress, stays, style, ...pressable }: TouchableProps): ReactNode {
  const shield = useTapShield();
  return (
    <Pressable
      role="button"
      onPress={(event) => {
        if (!stays) shield(event.nativeEvent.pageX, event.nativeEvent.pageY);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && { opacity: ALPHA.pressed }]}
      {...pressable}
    />
  );
}
