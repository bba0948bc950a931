import { defineConfig } from "vitest/config";

export default defineConfig({
  test: { include: ["{src,dev,integration}/**/*.test.ts"], testTimeout: 120_000, hookTimeout: 120_000 },
});
