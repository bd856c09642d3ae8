import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { GlyphKey } from "../atoms/glyph";
import { GlyphChip } from "../atoms/glyph-chip";
import { Line } from "../atoms/line";
import { Touchable } from "../atoms/touchable";
import { Txt } from "../atoms/txt";
import { useIsCramped } from "../theme/frame";
import { useLook } from "../theme/theme";
import type { ColourName } from "../tokens/colours";
import { RADIUS, SIZE, SPACE } from "../tokens/measures";

interface ChoicesProps<Choice> {
  title: string;
  choices: readonly Choice[];
  chosen: Choice;
  ground?: ColourName;
  labelOf?(choice: Choice): string;
  onChoose(choice: Choice): void;
}

export function Choices<Choice extends string | number>({
  title,
  choices,
  chosen,
  ground = "page",
  labelOf = String,
  onChoose,
}: ChoicesProps<Choice>): ReactNode {
  const { colours } = useLook();
  return (
    <View
      role="radiogroup"
      aria-label={title}
      style={[styles.choices, { backgroundColor: colours[ground] }]}
    >
      {choices.map((choice) => (
        <Touchable
          key={choice}
          stays
          role="radio"
          aria-checked={choice === chosen}
          onPress={() => onChoose(choice)}
          style={[styles.choice, choice === chosen && { backgroundColor: colours.ink }]}
        >
          <Txt kind="label" size={13} tone={choice === chosen ? "onInk" : "muted"}>
            {labelOf(choice)}
          </Txt>
        </Touchable>
      ))}
    </View>
  );
}

export function ChoiceRow<Choice extends string | number>({
  glyph,
  ...choices
}: ChoicesProps<Choice> & { glyph?: GlyphKey }): ReactNode {
  const { colours } = useLook();
  const cramped = useIsCramped();
  return (
    <Line spread style={[styles.row, { backgroundColor: colours.card }]}>
      <Line style={styles.name}>
        {glyph && !cramped && <GlyphChip glyph={glyph} />}
        <Txt kind="strong" style={styles.title}>
          {choices.title}
        </Txt>
      </Line>
      <Choices {...choices} />
    </Line>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.control, paddingHorizontal: SPACE.gap, paddingVertical: 8 },
  // Takes nearly all spare room on a shared line, so the choices fill a line only when they wrap.
  name: { flexGrow: 1000 },
  title: { paddingLeft: SPACE.hair },
  choices: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.chip,
  },
  choice: {
    flexGrow: 1,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    paddingHorizontal: SPACE.gap,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.chip,
  },
});
