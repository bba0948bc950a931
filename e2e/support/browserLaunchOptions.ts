import type { LaunchOptions } from "@playwright/test";
import which from "which";

const BROWSER_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findBrowserPath(): string {
  const path =
    process.env.CHROMIUM_PATH ?? BROWSER_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH to its executable");
  return path;
}

export const BROWSER_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findBrowserPath(),
  args: ["--disable-gpu", "--disable-quic", "--autoplay-policy=no-user-gesture-required"],
};
