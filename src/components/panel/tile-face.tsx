import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Glyph, type GlyphKey } from "../../design-system/atoms/glyph";
import { GlyphChip } from "../../design-system/atoms/glyph-chip";
import { Hatching } from "../../design-system/atoms/hatching";
import { RisingFill } from "../../design-system/atoms/rising-fill";
import { Txt } from "../../design-system/atoms/txt";
import { useEver } from "../../design-system/atoms/use-ever";
import { useLook } from "../../design-system/theme/theme";
import { RADIUS, SIZE, SPACE } from "../../design-system/tokens/measures";
import { TYPE } from "../../design-system/tokens/type";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import { FULL_LEVEL } from "../../domain/protocol/channel";
import { standingOut } from "../../presentation/ink";
import type { TileView } from "../../presentation/tile-view";
import type { TileShape } from "./grid-plan";
import { badgeOf, emptyPaint, filledPaint, type Paint } from "./tile-paint";

const MONO_ADVANCE_EM = 0.62;

interface TileFaceProps {
  button: Pick<PanelButton, "label" | "colour" | "type">;
  view: TileView;
  shape: TileShape;
  editing?: boolean;
}

function Coat({
  button,
  view,
  shape,
  paint,
  badge,
}: TileFaceProps & { paint: Paint; badge: GlyphKey | null }): ReactNode {
  const room = (shape.width - 2 * shape.padding) / useLook().textScale;
  const stateSize = Math.min(TYPE.state.size, room / (view.words.length * MONO_ADVANCE_EM));
  return (
    <View style={[styles.coat, { padding: shape.padding, backgroundColor: paint.ground }]}>
      {view.condition === "offline" && <Hatching />}
      <View style={styles.head}>
        <GlyphChip glyph={view.glyph} fill={paint.chip} ink={paint.chipInk} size={shape.chip} />
        {badge && <Glyph name={badge} colour={paint.state} size={SIZE.smallGlyph} />}
      </View>
      <Txt kind="label" size={shape.labelSize} numberOfLines={2} style={{ color: paint.label }}>
        {button.label}
      </Txt>
      <Txt kind="state" size={stateSize} keepLine style={{ color: paint.state }}>
        {view.words}
      </Txt>
    </View>
  );
}

/** A dimmer is drawn twice, empty and filled, so that the ink changes exactly at the fill's edge. */
export function TileFace(props: TileFaceProps): ReactNode {
  const { button, view, shape, editing } = props;
  const { colours } = useLook();
  const badge = editing ? "pencil" : badgeOf(view, button.type);
  const colour = standingOut(button.colour, colours.card);
  const empty = emptyPaint(view, colour, colours);
  const coat = (paint: Paint): ReactNode => <Coat {...props} paint={paint} badge={badge} />;
  const dims =
    button.type === "dimmer" && !editing && !["offline", "caution"].includes(view.condition);
  const hasFill = useEver(dims && view.level > 0);
  return (
    <View
      style={[
        styles.tile,
        (hasFill || view.condition === "offline") && styles.clipped,
        { width: shape.width, height: shape.height },
      ]}
    >
      {coat(!dims && view.level > 0 ? filledPaint(colour) : empty)}
      {dims && (
        <RisingFill share={view.level / FULL_LEVEL} height={shape.height}>
          {hasFill && coat(filledPaint(colour))}
        </RisingFill>
      )}
      {empty.outline && <View style={[styles.outline, { borderColor: empty.outline }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { pointerEvents: "none" },
  // Clipping to round corners is costly, so only a moving fill and the hatching get it.
  clipped: { borderRadius: RADIUS.card, overflow: "hidden" },
  coat: { flex: 1, gap: SPACE.hair, borderRadius: RADIUS.card },
  head: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
  },
  outline: { position: "absolute", inset: 0, borderWidth: SIZE.outline, borderRadius: RADIUS.card },
});
