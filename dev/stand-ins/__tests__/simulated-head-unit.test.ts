import { expect, test, vi } from "vitest";
import { SimulatedHeadUnit } from "../simulated-head-unit";

const screen = (kind, count) => ({
  kind,
  title: "Van",
  items: Array(count).fill({ title: "Light" }),
});

test.each([
  ["carPlay", "9 items in a grid", [["root", "grid", 9]]],
  ["androidAuto", "7 items in a list", [["root", "list", 7]]],
  ["androidAuto", "empty grid", [["root", "grid", 0]]],
  [
    "carPlay",
    "3 screens deep",
    [
      ["root", "grid", 1],
      ["top", "list", 1],
      ["top", "list", 1],
    ],
  ],
  ["androidAuto", "6 templates", Array(6).fill(["root", "grid", 1])],
])("%s fails loudly on %s", async (platform, violation, calls) => {
  const logged = vi.spyOn(console, "error").mockImplementation(() => {});
  const car = new SimulatedHeadUnit();
  car.plugIn(platform);
  const session = await new Promise((resolve) => car.watch(resolve));
  const showAll = async () => {
    for (const [place, kind, count] of calls)
      await session.show(screen(kind, count), place, { onGone() {} });
  };
  await expect(showAll()).rejects.toThrow(violation);
  expect(logged).toHaveBeenLastCalledWith(expect.stringContaining(violation));
});
