import { expect, test } from "vitest";
import { checkSchedules } from "./schedules/invariants";

test("the link's invariants hold over 1,000 seeded schedules", async () => {
  await expect(checkSchedules(1000, 1)).resolves.toBeUndefined();
});
