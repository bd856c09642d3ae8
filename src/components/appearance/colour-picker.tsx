import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Glyph } from "../../design-system/atoms/glyph";
import { Line } from "../../design-system/atoms/line";
import { Surface } from "../../design-system/atoms/surface";
import { Touchable } from "../../design-system/atoms/touchable";
import { TextField } from "../../design-system/molecules/text-field";
import { RADIUS, SIZE, SPACE } from "../../design-system/tokens/measures";
import { BUTTON_COLOURS, readColour } from "../../domain/layout/colours";
import { inkOn } from "../../presentation/ink";

const COLOUR_NAMES = Object.keys(BUTTON_COLOURS) as Array<keyof typeof BUTTON_COLOURS>;

export function ColourPicker({
  typed,
  onType,
}: {
  typed: string;
  onType(text: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const chosen = readColour(typed);
  return (
    <Surface style={styles.card}>
      <Line spread role="radiogroup" aria-label={t("appearance.palette")} style={styles.swatches}>
        {COLOUR_NAMES.map((name) => {
          const colour = BUTTON_COLOURS[name];
          return (
            <Touchable
              key={name}
              stays
              role="radio"
              aria-label={t(`appearance.colours.${name}`)}
              aria-checked={colour === chosen}
              onPress={() => onType(colour)}
              style={[styles.swatch, { backgroundColor: colour }]}
            >
              {colour === chosen && <Glyph name="check" colour={inkOn(colour)} />}
            </Touchable>
          );
        })}
      </Line>
      <TextField
        label={t("appearance.hex")}
        note={t("appearance.hexNote")}
        kind="value"
        ground="page"
        value={typed}
        onChangeText={onType}
        error={chosen ? null : t("appearance.hexProblem")}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.gap },
  swatches: { gap: SPACE.tight },
  swatch: {
    flexGrow: 1,
    flexBasis: "17%",
    height: SIZE.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.chip,
  },
});
