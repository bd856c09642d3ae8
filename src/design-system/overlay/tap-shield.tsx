import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useLook } from "../theme/theme";
import { DURATION_MS, SIZE } from "../tokens/measures";

type Shield = (pageX: number, pageY: number) => void;

const ShieldContext = createContext<Shield>(() => {});

/** Call it where a tap changes the screen, so that a second tap cannot reach what appears there. */
export function useTapShield(): Shield {
  return use(ShieldContext);
}

export function TapShield({ children }: { children: ReactNode }): ReactNode {
  const { colours } = useLook();
  const host = useRef<View>(null);
  const [spot, setSpot] = useState<{ left: number; top: number } | null>(null);

  const shield = useCallback<Shield>((pageX, pageY) => {
    // A press from a keyboard or a screen reader has no place.
    if (!host.current || (!pageX && !pageY)) return;
    const { left, top } = host.current.getBoundingClientRect();
    setSpot({ left: pageX - left - SIZE.target, top: pageY - top - SIZE.target });
  }, []);

  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => setSpot(null), DURATION_MS.doubleTap);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    <ShieldContext value={shield}>
      <View ref={host} collapsable={false} style={styles.host}>
        {children}
        {spot && (
          <View style={styles.clip}>
            <View
              testID="tap-shield"
              style={[styles.shield, spot, { backgroundColor: colours.unseen }]}
            />
          </View>
        )}
      </View>
    </ShieldContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  clip: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "box-none" },
  shield: { position: "absolute", width: 2 * SIZE.target, height: 2 * SIZE.target },
});
