import { Fragment, type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GlyphChip } from "../../design-system/atoms/glyph-chip";
import { Touchable } from "../../design-system/atoms/touchable";
import { Txt } from "../../design-system/atoms/txt";
import { useContentWidth } from "../../design-system/molecules/page";
import { SectionLabel } from "../../design-system/molecules/section-label";
import { TextField } from "../../design-system/molecules/text-field";
import { useFrame } from "../../design-system/theme/frame";
import { useLook } from "../../design-system/theme/theme";
import { SIZE, SPACE } from "../../design-system/tokens/measures";
import type { ButtonIcon } from "../../domain/layout/icons";
import { ICON_GLYPHS } from "../../presentation/icon-glyphs";
import { inkOn } from "../../presentation/ink";
import { useFirstThenAll } from "../shared/use-first-then-all";
import { searchIcons } from "./search-icons";
import { SheetTitle } from "./sheet-title";

const GROUPS_IN_VIEW = 2;
const NARROWEST_CELL = 80;

interface IconPickerProps {
  chosen: ButtonIcon;
  colour: string;
  onChoose(icon: ButtonIcon): void;
}

export function IconPicker({ chosen, colour, onChoose }: IconPickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const groups = useFirstThenAll(searchIcons(t, useDeferredValue(query)), GROUPS_IN_VIEW);
  const columns = Math.max(
    1,
    Math.floor(useContentWidth() / (NARROWEST_CELL * useLook().textScale)),
  );
  return (
    // As tall as it can be, so that the search field stays put while the results change.
    <View style={[styles.picker, { minHeight: useFrame().height }]}>
      <SheetTitle>{t("appearance.icon")}</SheetTitle>
      <TextField
        label={t("appearance.searchIcons")}
        placeholder={t("appearance.searchIcons")}
        ground="page"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      {groups.length === 0 && <Txt tone="muted">{t("appearance.noIcons")}</Txt>}
      {groups.map(({ group, icons }) => (
        <Fragment key={group}>
          <SectionLabel>{t(`icons.groups.${group}`)}</SectionLabel>
          <View role="radiogroup" aria-label={t(`icons.groups.${group}`)} style={styles.icons}>
            {icons.map((icon) => (
              <Touchable
                key={icon}
                role="radio"
                aria-checked={icon === chosen}
                onPress={() => onChoose(icon)}
                style={[styles.icon, { width: `${Math.floor(100 / columns)}%` }]}
              >
                <GlyphChip
                  glyph={ICON_GLYPHS[icon]}
                  size={SIZE.action}
                  {...(icon === chosen && { fill: colour, ink: inkOn(colour) })}
                />
                <Txt size={12} tone={icon === chosen ? "ink" : "muted"} style={styles.name}>
                  {t(`icons.names.${icon}`)}
                </Txt>
              </Touchable>
            ))}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.gap },
  icons: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.gap },
  icon: { alignItems: "center", gap: SPACE.hair },
  name: { textAlign: "center" },
});
