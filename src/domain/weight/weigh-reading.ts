import * as v from "valibot";

export const STALE_AFTER_MS = 60_000;
/** Above any road or forest axle, and below the 65,535 that a scale may send for "no value". */
const HEAVIEST_AXLE_KG = 60_000;

const AxleLoad = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(HEAVIEST_AXLE_KG),
  v.transform(Math.round),
);
const PossibleWeights = v.pipe(
  v.object({
    front: AxleLoad,
    rear: AxleLoad,
    max: v.pipe(
      v.number(),
      v.minValue(1),
      v.maxValue(2 * HEAVIEST_AXLE_KG),
      v.transform(Math.round),
    ),
  }),
  v.check(({ front, rear }) => front + rear > 0),
);

export interface WeighReading {
  frontAxleKg: number;
  rearAxleKg: number;
  totalKg: number;
  maxKg: number;
  /** Negative when overweight. */
  payloadLeftKg: number;
  /** Wall time. */
  readAt: number;
}

/** Whole kilograms, so that the figures shown add up. Null for an impossible report. */
export function readWeights(report: unknown, readAt: number): WeighReading | null {
  const weights = v.safeParse(PossibleWeights, report);
  if (!weights.success) return null;
  const { front, rear, max } = weights.output;
  const totalKg = front + rear;
  return {
    frontAxleKg: front,
    rearAxleKg: rear,
    totalKg,
    maxKg: max,
    payloadLeftKg: max - totalKg,
    readAt,
  };
}
