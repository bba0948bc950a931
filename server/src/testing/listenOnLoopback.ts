import type { Express } from "express";
import { onTestFinished } from "vitest";
import { startHttpServer } from "../http/startHttpServer";

/** Serves `app` until the current test finishes, and returns its origin. */
export async function listenOnLoopback(app: Express): Promise<string> {
  const { port, close } = await startHttpServer(app, { host: "127.0.0.1", port: 0 });
  onTestFinished(() => close(0));
  return `http://127.0.0.1:${port}`;
}
