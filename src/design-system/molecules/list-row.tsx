import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";
import { Glyph } from "../atoms/glyph";
import { GlyphChip, type GlyphChipProps } from "../atoms/glyph-chip";
import { Rest } from "../atoms/line";
import { Touchable } from "../atoms/touchable";
import { Txt } from "../atoms/txt";
import { useIsCramped } from "../theme/frame";
import { useLook } from "../theme/theme";
import { RADIUS, SIZE, SPACE } from "../tokens/measures";

export interface ListRowProps
  extends Partial<GlyphChipProps>,
    Pick<AccessibilityProps, "role" | "aria-checked"> {
  title: string;
  detail?: string;
  onPress(): void;
  /** Leads to another screen. */
  opens?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  trailing?: ReactNode;
  /** A control of its own at the row's end. */
  aside?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    detail,
    glyph,
    fill,
    ink,
    opens,
    destructive,
    disabled,
    trailing,
    aside,
    ...touchable
  } = props;
  const { colours } = useLook();
  const cramped = useIsCramped();
  const tone = disabled ? "muted" : destructive ? "danger" : "ink";
  return (
    <View style={[styles.card, { backgroundColor: colours.card }]}>
      <Touchable
        disabled={disabled}
        stays={touchable.role === "switch"}
        style={[styles.row, !aside && styles.padded]}
        {...touchable}
      >
        {glyph && !cramped && (
          <GlyphChip
            glyph={glyph}
            fill={tone === "danger" ? colours.dangerWash : fill}
            ink={ink ?? colours[tone]}
          />
        )}
        <Rest style={styles.words}>
          <Txt kind="strong" tone={tone}>
            {title}
          </Txt>
          {detail && (
            <Txt kind="reading" tone="muted">
              {detail}
            </Txt>
          )}
        </Rest>
        {trailing}
        {opens && !disabled && <Glyph name="chevron-right" colour={colours.muted} />}
      </Touchable>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.control },
  row: {
    flex: 1,
    minHeight: SIZE.action,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.gap,
    paddingVertical: SPACE.gap,
    paddingLeft: SPACE.gap,
  },
  padded: { paddingRight: SPACE.inset },
  words: { paddingLeft: SPACE.hair },
});
