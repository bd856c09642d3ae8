function numbersIn(version: string): number[] | null {
  const match = /(\d+)\.(\d+)(?:\.(\d+))?(?:[+.](\d+))?/.exec(version);
  return match?.slice(1).map((digits) => Number(digits ?? 0)) ?? null;
}

/** A version that cannot be read is "unknown", which asks first just as "same" and "older" do. */
export function compareVersions(
  offered: string,
  current: string,
): "newer" | "same" | "older" | "unknown" {
  const [ours, theirs] = [numbersIn(offered), numbersIn(current)];
  if (!ours || !theirs) return "unknown";
  const difference = ours.map((number, index) => number - (theirs[index] ?? 0)).find(Boolean);
  if (!difference) return "same";
  return difference > 0 ? "newer" : "older";
}
