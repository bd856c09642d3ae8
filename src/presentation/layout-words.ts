import type { TFunction } from "i18next";
import type { LayoutChange, LayoutProblem } from "../domain/layout/layout";

export function layoutProblemWords(
  t: TFunction,
  problem: LayoutProblem,
): { title: string; body: string } {
  const title = t(problem.kind === "slow" ? "layout.slow" : "layout.failed");
  if (problem.kind === "refused") return { title, body: t(`link.refusals.${problem.code}`) };
  return {
    title,
    body: t(`layout.problems.${problem.kind}`, { percent: 0, found: 0, limit: 0, ...problem }),
  };
}

export function layoutChangeWords(
  t: TFunction,
  change: LayoutChange,
): { title: string; detail: string } {
  const changes: string[] = (["added", "removed", "changed"] as const)
    .filter((kind) => change[kind] > 0)
    .map((kind) => t(`layout.changes.${kind}`, { count: change[kind] }));
  if (change.rearranged) changes.push(t("layout.changes.rearranged"));
  return {
    title: t(changes.length > 0 ? "layout.updated" : "layout.unchanged"),
    detail: t("layout.change", {
      version: change.version,
      changes: changes.join(", ") || t("layout.changes.none"),
    }),
  };
}
