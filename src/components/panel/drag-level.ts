import { FULL_LEVEL } from "../../domain/protocol/channel";

/** A finger that only trembles after a long press changes nothing. */
const DEAD_ZONE_DP = 10;
/** A case keeps a finger this far from the screen's edge. */
const EDGE_DP = 12;
const SHORTEST_TRAVEL_DP = 24;

export interface DragStart {
  level: number;
  x: number;
  screenWidth: number;
  sliderWidth: number;
}

/** Moves as the slider would, or faster where the screen ends before the range does. Null at rest. */
export function draggedLevel(
  { level, x, screenWidth, sliderWidth }: DragStart,
  distanceX: number,
): number | null {
  const travelled = Math.abs(distanceX) - DEAD_ZONE_DP;
  if (travelled <= 0) return null;
  const range = distanceX > 0 ? FULL_LEVEL - level : -level;
  const room = (distanceX > 0 ? screenWidth - x : x) - EDGE_DP - DEAD_ZONE_DP;
  const travel = Math.max(
    SHORTEST_TRAVEL_DP,
    Math.min(room, (Math.abs(range) * sliderWidth) / FULL_LEVEL),
  );
  return level + range * Math.min(1, travelled / travel);
}
