const light = {
  page: "#F3F1ED",
  card: "#FFFFFF",
  raised: "#E5E3DE",
  line: "#D2CFC8",
  ink: "#0F1113",
  muted: "#555C63",
  onInk: "#FFFFFF",
  good: "#147A3A",
  caution: "#8A5200",
  cautionWash: "#FBEBCB",
  danger: "#B92318",
  dangerWash: "#F9E2DE",
  brand: "#F5A623",
  onBrand: "#0F1113",
  scrim: "#00000080",
  /** Android's gestures pass through a view with no background at all. */
  unseen: "#00000001",
};

export type Colours = typeof light;
export type ColourName = keyof Colours;

const dark: Colours = {
  page: "#0F1113",
  card: "#1B1F23",
  raised: "#2A3036",
  line: "#394047",
  ink: "#FFFFFF",
  muted: "#A3ABB2",
  onInk: "#0F1113",
  good: "#43D17F",
  caution: "#F7B84B",
  cautionWash: "#30250F",
  danger: "#FF6F61",
  dangerWash: "#35191A",
  brand: "#F5A623",
  onBrand: "#0F1113",
  scrim: "#000000B3",
  unseen: "#00000001",
};

export const SCHEMES = { light, dark };
export type Scheme = keyof typeof SCHEMES;
