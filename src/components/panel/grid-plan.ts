import { SPACE } from "../../design-system/tokens/measures";
import { TYPE } from "../../design-system/tokens/type";
import { twoLineEms } from "./label-width";

/** Up to here a grid keeps the layout's own columns. */
const PHONE_WIDTH = 460;
const NARROWEST = { phone: 76, tablet: 112 } as const;
const LARGE_TILE = 140;
const SMALL_TILE = 96;
const TALLEST = 168;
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
  /** The layout's own. */
  columns: number;
  textScale: number;
  labels: readonly string[];
}

export function shapeTile(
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
    Math.max(2 * padding + chip + SPACE.gap + words, Math.min(width * 0.92, TALLEST)),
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
export function planGrid({ width, columns: own, textScale, labels }: GridRoom): {
  columns: number;
  shape: TileShape;
} {
  const labelEms = Math.max(0, ...labels.map(twoLineEms).filter((ems) => ems <= WIDEST_LABEL_EMS));
  const onPhone = width <= PHONE_WIDTH;
  for (let columns = onPhone ? own : Math.ceil((own * width) / PHONE_WIDTH); ; columns--) {
    const tileWidth = Math.floor((2 * (width - (columns - 1) * SPACE.gap)) / columns - 0.01) / 2;
    const { fits, ...shape } = shapeTile(tileWidth, labelEms, textScale);
    if (columns === 1 || (fits && tileWidth >= NARROWEST[columns > own ? "tablet" : "phone"]))
      return { columns, shape };
  }
}
