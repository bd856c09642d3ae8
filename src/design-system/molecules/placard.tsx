import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GlyphChip } from "../atoms/glyph-chip";
import { Spinner } from "../atoms/spinner";
import { Txt } from "../atoms/txt";
import { useFrame } from "../theme/frame";
import { useLook } from "../theme/theme";
import { RADIUS, SIZE, SPACE } from "../tokens/measures";
import { type Message, MessageActions, MOODS } from "./callout";

/** Below this much height per unit of text size, the words need the room that the rings take. */
const HEIGHT_FOR_RINGS = 640;

/** A message that has the screen to itself: empty, busy or failed. */
export function Placard({ glyph, title, body, mood = "plain", busy, actions }: Message): ReactNode {
  const { colours, textScale } = useLook();
  const roomy = useFrame().height / textScale >= HEIGHT_FOR_RINGS;
  const { wash, ink } =
    mood === "plain" ? ({ wash: "brand", ink: "onBrand" } as const) : MOODS[mood];
  const emblem = (
    <GlyphChip
      glyph={glyph}
      fill={colours[wash]}
      ink={colours[ink]}
      size={roomy ? SIZE.emblem : SIZE.action}
    />
  );
  return (
    <View style={styles.placard}>
      {roomy ? (
        <View style={[styles.ring, { borderColor: colours.raised }]}>
          <View style={[styles.ring, { borderColor: colours.line }]}>{emblem}</View>
        </View>
      ) : (
        emblem
      )}
      <View aria-live="polite" style={styles.words}>
        <Txt kind="heading" style={styles.centred}>
          {title}
        </Txt>
        {body && (
          <Txt tone="muted" style={styles.centred}>
            {body}
          </Txt>
        )}
      </View>
      {busy && <Spinner colour={colours.muted} />}
      <MessageActions actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  placard: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 400,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.gutter,
    paddingVertical: SPACE.gap,
  },
  ring: { padding: SPACE.section, borderWidth: 1.5, borderRadius: RADIUS.round },
  words: { gap: SPACE.tight, maxWidth: "90%" },
  centred: { textAlign: "center" },
});
