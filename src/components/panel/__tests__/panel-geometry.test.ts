import fc from "fast-check";
import { expect, test } from "vitest";
import { draggedLevel } from "../drag-level";
import { planGrid } from "../grid-plan";

const labels = ["Work light rear", "Compressor", "Beacon"];

test.each([
  ["a phone", 354, 3, 1, 3],
  ["a narrow phone", 324, 3, 1, 3],
  ["a phone with a two-column layout", 354, 2, 1, 2],
  ["a phone too narrow for six", 354, 6, 1, 3],
  ["a phone at 150 % text", 354, 3, 1.5, 2],
  ["a tablet", 732, 3, 1, 5],
  ["a tablet in landscape", 988, 3, 1, 7],
])("%s", (_, width, columns, textScale, expected) => {
  expect(planGrid({ width, columns, textScale, labels }).columns).toBe(expected);
});

test("a column is dropped before a long word is broken, but Chinese may break anywhere", () => {
  const columnsFor = (label) =>
    planGrid({ width: 354, columns: 3, textScale: 1, labels: [label] }).columns;
  expect(["Arbeitsscheinwerfer", "后部工作灯左侧开关"].map(columnsFor)).toEqual([2, 3]);
});

test("a row holds exactly its columns, and every tile is large enough for a glove", () => {
  const rooms = fc.record({
    width: fc.integer({ min: 284, max: 1400 }),
    columns: fc.integer({ min: 2, max: 6 }),
    textScale: fc.constantFrom(0.85, 1, 1.3, 2),
    labels: fc.array(fc.string()),
  });
  fc.assert(
    fc.property(rooms, (room) => {
      const { columns, shape } = planGrid(room);
      expect(Math.floor((room.width + 10) / (shape.width + 10))).toBe(columns);
      expect(Math.min(shape.width, shape.height)).toBeGreaterThanOrEqual(76);
    }),
  );
});

test("a drag goes on from the present level, and reaches both ends from any tile", () => {
  const start = { level: 40, x: 320, screenWidth: 390, sliderWidth: 350 };
  expect([8, -45, -300, 58].map((distance) => draggedLevel(start, distance))).toEqual([
    null,
    30,
    0,
    100,
  ]);
});
