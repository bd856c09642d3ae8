import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import stripes from "../../../assets/patterns/hatch.png";
import { ALPHA } from "../tokens/measures";

/** Marks what lies behind it as no longer live. The parent must clip its corners. */
export function Hatching(): ReactNode {
  return (
    <View aria-hidden style={styles.layer}>
      <Image source={stripes} resizeMode="repeat" fadeDuration={0} style={styles.stripes} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, opacity: ALPHA.hatch, pointerEvents: "none" },
  stripes: { width: "100%", height: "100%" },
});
