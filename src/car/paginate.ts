import type { CarPlatform } from "../domain/ports/car-display";

/** Neither platform can be asked for these, so they are the least that each guarantees. */
export const CAR_LIMITS: Record<CarPlatform, { grid: number; list: number }> = {
  carPlay: { grid: 8, list: 12 },
  androidAuto: { grid: 6, list: 6 },
};

interface Pagination<T> {
  grid: T[];
  /** Each takes one of the grid's last cells. */
  lists: T[][];
  /** When above 0, the last list has kept a row free to say so. */
  hidden: number;
}

export function paginate<T>(items: readonly T[], platform: CarPlatform): Pagination<T> {
  const { grid, list } = CAR_LIMITS[platform];
  const listCount = Math.min(grid, Math.max(0, Math.ceil((items.length - grid) / (list - 1))));
  const direct = grid - listCount;
  const room = direct + listCount * list;
  const shown = items.slice(0, items.length > room ? room - 1 : room);
  return {
    grid: shown.slice(0, direct),
    lists: Array.from({ length: listCount }, (_, index) =>
      shown.slice(direct + index * list, direct + (index + 1) * list),
    ),
    hidden: items.length - shown.length,
  };
}
