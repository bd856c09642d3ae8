import { expect, test } from "vitest";
import { paginate } from "../paginate";

test.each([
  ["carPlay", 8, 12],
  ["androidAuto", 6, 6],
])("on %s every count of buttons keeps its order within the limits", (platform, cells, rows) => {
  for (let count = 0; count <= 256; count++) {
    const items = Array.from({ length: count }, (_, index) => index);
    const { grid, lists, hidden } = paginate(items, platform);
    expect([grid, ...lists].flat()).toEqual(items.slice(0, count - hidden));
    expect(grid.length + lists.length).toBe(Math.min(count, cells));
    expect(lists.every(({ length }) => length > 1 && length <= rows)).toBe(true);
    expect(hidden).toBe(count > cells * rows ? count - cells * rows + 1 : 0);
  }
});
