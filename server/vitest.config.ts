import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,integration}/**/*.test.ts"],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each test builds its own server, so test files can share one import of the app. That rules out `vi.mock`.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
  },
});
