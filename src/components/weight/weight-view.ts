import type { TFunction } from "i18next";
import { STALE_AFTER_MS, type WeighReading } from "../../domain/weight/weigh-reading";
import { ageWords } from "../../presentation/age-words";

interface WeightView {
  verdict: string;
  over: boolean;
  /** Only a fresh reading within the maximum is "good". */
  tone: "good" | "danger" | "muted";
  /** Of the maximum, up to 1. */
  share: number;
}

/** "Stale · 1 min ago", or null while the reading is fresh. */
export function staleWords(t: TFunction, { readAt }: WeighReading, now: number): string | null {
  // A clock that was set back must not keep a reading fresh.
  if (Math.abs(now - readAt) < STALE_AFTER_MS) return null;
  return t("weight.stale", { age: ageWords(t, now - readAt, "minutes") });
}

export function weightView(
  t: TFunction,
  { payloadLeftKg, totalKg, maxKg }: WeighReading,
  live: boolean,
): WeightView {
  const over = payloadLeftKg < 0;
  return {
    verdict: t(over ? "weight.over" : "weight.left", { value: Math.abs(payloadLeftKg) }),
    over,
    tone: over ? "danger" : live ? "good" : "muted",
    share: Math.min(1, totalKg / maxKg),
  };
}
