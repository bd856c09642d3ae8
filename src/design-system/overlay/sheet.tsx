import { type ReactNode, useEffect } from "react";
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Touchable } from "../atoms/touchable";
import { useLook } from "../theme/theme";
import { DURATION_MS, RADIUS, SIZE, SPACE } from "../tokens/measures";
import { type SheetContent, useOverlays } from "./overlays";

export function Sheet({
  label,
  content,
  closeLabel,
}: SheetContent & { closeLabel: string }): ReactNode {
  const { colours } = useLook();
  const { closeSheet } = useOverlays();
  const { top, bottom } = useSafeAreaInsets();
  const drop = useSharedValue<number>(SPACE.section);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useEffect(() => {
    Keyboard.dismiss();
    drop.set(withTiming(0, { duration: DURATION_MS.sheet }));
    if (Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      closeSheet();
      return true;
    });
    return () => back.remove();
  }, [drop, closeSheet]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={closeSheet}
      style={[styles.layer, { backgroundColor: colours.scrim }]}
    >
      <Touchable aria-label={closeLabel} onPress={closeSheet} style={styles.layer} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.room, { paddingTop: top + SPACE.gutter }]}
      >
        <Animated.View style={[styles.sheet, { backgroundColor: colours.card }, rise]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.gutter }]}
          >
            {content}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0 },
  room: { flex: 1, justifyContent: "flex-end", alignItems: "center", pointerEvents: "box-none" },
  sheet: {
    width: "100%",
    maxWidth: SIZE.column,
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { padding: SPACE.gutter, gap: SPACE.inset },
});
