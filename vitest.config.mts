import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,scripts}/**/__tests__/*.test.ts", "test/{simulation,guards}/**/*.test.ts"],
    testTimeout: 120_000,
  },
});
