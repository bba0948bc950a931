import { randomUUID } from "node:crypto";
import { test as baseTest, expect, type Page } from "@playwright/test";
import { createApiControls, type ApiControls } from "./createApiControls";
import { startApiServer, startPreviewServer, type RunningServer } from "./startServers";

interface SignInOptions {
  email?: string;
  plan?: "four_way" | "eight_way";
  days?: number;
  /** The route to open; Home by default. */
  path?: string;
}

interface Fixtures {
  api: ApiControls;
  /** Opens the app as a new or given user, skipping the sign-in screens. */
  signIn: (options?: SignInOptions) => Promise<{ email: string; userId: string; accessToken: string }>;
  /** `offline` is airplane mode: it lasts through `page.reload()`, which is a cold start. */
  setNetwork: (network: "wifi" | "cellular" | "offline") => Promise<void>;
}

export const test = baseTest.extend<Fixtures, { apiServer: RunningServer; previewServer: RunningServer }>({
  apiServer: [({}, provide) => provideServer(startApiServer, provide), { scope: "worker", timeout: 300_000 }],
  previewServer: [({}, provide) => provideServer(startPreviewServer, provide), { scope: "worker" }],
  baseURL: ({ previewServer }, provide) => provide(previewServer.url),

  api: async ({ apiServer }, provide) => {
    const api = createApiControls(apiServer.url);
    await provide(api);
    await api.clearFaults();
    await api.clearRequests();
    await api.setClockOffset(0);
  },

  page: async ({ page, api }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await page.addInitScript((url) => localStorage.setItem("dev/apiUrl", url), api.url);
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  signIn: ({ page, api }, provide) =>
    provide(async ({ email = `${randomUUID().slice(0, 8)}@example.com`, path = "/", ...grant } = {}) => {
      const session = await api.send("POST", "/sessions", { email, ...grant });
      await storeSession(page, session);
      await page.goto(path);
      return { email, userId: session.user.id, accessToken: session.accessToken };
    }),

  setNetwork: ({ page, api }, provide) =>
    provide(async (network) => {
      await (network === "offline" ? api.addFault({ pathPrefix: "/", kind: "drop" }) : api.clearFaults());
      await page.evaluate((value) => {
        localStorage.setItem("dev/network", value);
        window.dispatchEvent(new Event(value === "offline" ? "offline" : "online"));
      }, network);
    }),
});

async function provideServer(start: () => Promise<RunningServer>, provide: (server: RunningServer) => Promise<void>) {
  const server = await start();
  await provide(server);
  await server.stop();
}

async function storeSession(page: Page, session: unknown) {
  // Any file of the preview's origin gives access to its local storage without starting the app.
  await page.goto("/metadata.json");
  await page.evaluate((value) => {
    localStorage.setItem("device/installMarker", JSON.stringify({ version: 1, value: true }));
    localStorage.setItem("dev/session", JSON.stringify(value));
  }, session);
}

export { expect };
