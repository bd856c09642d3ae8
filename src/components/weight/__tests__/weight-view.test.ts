import { expect, test } from "vitest";
import { readWeights } from "../../../domain/weight/weigh-reading";
import { createTranslator } from "../../../i18n/translator";
import { staleWords, weightView } from "../weight-view";

const { t } = createTranslator("en");
const weigh = (front, rear) => readWeights({ front, rear, total: 1, max: 3500 }, 0);

test("the total is front plus rear, whatever the scale adds up", () => {
  expect(weightView(t, weigh(1800, 2000), true)).toEqual({
    verdict: "Overweight by 300 kg",
    over: true,
    tone: "danger",
    share: 1,
  });
  expect(weightView(t, weigh(1500, 2000), true)).toMatchObject({
    verdict: "0 kg payload left",
    tone: "good",
  });
});

test.each([
  [0, 0],
  [-5, 2000],
  [null, 2000],
  ["1800", 2000],
  [65_535, 2000],
])("%j and %j kg is no reading", (front, rear) => {
  expect(weigh(front, rear)).toBeNull();
});

test("a reading is stale from 60 s, and stale is never green", () => {
  const reading = weigh(1000, 1000);
  expect([59_999, 60_000].map((now) => staleWords(t, reading, now))).toEqual([
    null,
    "Stale · 1 min ago",
  ]);
  expect(weightView(t, reading, false).tone).toBe("muted");
});
