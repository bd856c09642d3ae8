import { twoLineEms } from "../../design-system/theme/text-width";
import { SPACE } from "../../design-system/tokens/measures";
import { TYPE } from "../../design-system/tokens/type";

/** Up to here a grid keeps the layout's own columns. */
const PHONE_WIDTH = 460;
const NARROWEST = { phone: 76, tablet: 112 } as const;
const LARGE_TILE = 140;
const SMALL_TILE = 96;
const TALLEST = 168;
const WIDEST_ON_TABLET = 240;
/** A long word shrinks every label by up to two points before it costs a column. */
const LABEL_SIZES = [15, 14, 13];
const LARGE_LABEL_SIZES = [18, 17, 16, ...LABEL_SIZES];
/** Twelve characters of Space Mono at 8.5 points: the longest fault name at its smallest. */
const STATE_WIDTH = 62;
/** Wider labels are cut short rather than flatten the whole grid to one column. */
const WIDEST_LABEL_EMS = 16;

export interface TileShape {
  width: number;
  height: number;
  padding: number;
  chip: number;
  labelSize: number;
}

interface GridRoom {
  width: number;
  /** What the tiles may take without scrolling. */
  height?: number;
  /** The layout's own. */
  columns: number;
  textScale: number;
  labels: readonly string[];
}

function shapeTile(
  width: number,
  labelEms: number,
  textScale: number,
): TileShape & { fits: boolean } {
  const size = width >= LARGE_TILE ? "large" : width < SMALL_TILE ? "small" : "usual";
  const { padding, chip } = {
    large: { padding: 14, chip: 48 },
    usual: { padding: 11, chip: 42 },
    small: { padding: 9, chip: 36 },
  }[size];
  const room = (width - 2 * padding) / textScale;
  const sizes = size === "large" && textScale <= 1.15 ? LARGE_LABEL_SIZES : LABEL_SIZES;
  const fitting = sizes.find((points) => points * labelEms <= room);
  const labelSize = fitting ?? Math.min(...sizes);
  const words =
    (2 * labelSize * TYPE.label.leading + TYPE.state.size * TYPE.state.leading) * textScale;
  const height = Math.ceil(
    Math.max(
      2 * padding + chip + SPACE.gap + words,
      width > WIDEST_ON_TABLET ? 0 : Math.min(width * 0.92, TALLEST),
    ),
  );
  return {
    width,
    height,
    padding,
    chip,
    labelSize,
    fits: fitting !== undefined && room >= STATE_WIDTH,
  };
}

/** The layout's columns on a phone and more on a wider screen, less as many as the labels need. */
export function planGrid({ width, height = 0, columns: own, textScale, labels }: GridRoom): {
  columns: number;
  shape: TileShape;
} {
  const labelEms = Math.max(0, ...labels.map(twoLineEms).filter((ems) => ems <= WIDEST_LABEL_EMS));
  // Half a point short, so that rounding can never push a row's last tile onto the next.
  const shapeWith = (columns: number): ReturnType<typeof shapeTile> =>
    shapeTile(
      Math.floor((2 * (width - (columns - 1) * SPACE.gap)) / columns - 0.01) / 2,
      labelEms,
      textScale,
    );
  const isTooTight = (columns: number): boolean => {
    const shape = shapeWith(columns);
    return !shape.fits || shape.width < NARROWEST[columns > own ? "tablet" : "phone"];
  };
  // Room to spare makes tiles larger, rather than leave half a tablet empty.
  const showsAll = (columns: number): boolean => {
    const shape = shapeWith(columns);
    const rows = Math.ceil(labels.length / columns);
    return (
      columns > own &&
      shape.width <= WIDEST_ON_TABLET &&
      rows * (shape.height + SPACE.gap) <= height
    );
  };

  let columns = width <= PHONE_WIDTH ? own : Math.ceil((own * width) / PHONE_WIDTH);
  while (columns > 1 && (isTooTight(columns) || showsAll(columns - 1))) columns--;
  return { columns, shape: shapeWith(columns) };
}
