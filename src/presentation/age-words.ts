import type { TFunction } from "i18next";

const AGE_STEPS = [
  ["days", 86_400_000],
  ["hours", 3_600_000],
  ["minutes", 60_000],
  ["seconds", 1000],
] as const;

/** "3 min ago". Anything younger than one `finest` step, or in the future, is "just now". */
export function ageWords(t: TFunction, ageMs: number, finest: "minutes" | "seconds"): string {
  for (const [step, length] of AGE_STEPS) {
    if (ageMs >= length) return t(`common.age.${step}`, { count: Math.floor(ageMs / length) });
    if (step === finest) break;
  }
  return t("common.age.now");
}
