import { defineConfig } from "@playwright/test";
import { BROWSER_LAUNCH_OPTIONS } from "./e2e/support/browserLaunchOptions";

export default defineConfig({
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: BROWSER_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots", timeout: 300_000 },
  ],
});
