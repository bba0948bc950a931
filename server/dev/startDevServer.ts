import cors from "cors";
import express from "express";
import { pino } from "pino";
import type { ServerContext } from "../src/composition/ServerContext";
import { startVideoWorker } from "../src/features/uploads/startVideoWorker";
import { createApp } from "../src/http/createApp";
import { startHttpServer } from "../src/http/startHttpServer";
import type { Email } from "../src/ports/SendEmail";
import { createFakeStore } from "./createFakeStore";
import { createFakeStoreRouter } from "./createFakeStoreRouter";
import { createTestControls } from "./createTestControls";
import { openPersistentStorage, openTemporaryStorage } from "./openDevStorage";

/** With no options the server is in memory, on a free loopback port, with the test controls and no data. */
export interface DevServerOptions {
  port?: number;
  listensOnAllInterfaces?: boolean;
  /** Keeps the data in this directory between runs, and leaves out the test controls. */
  dataDirectory?: string;
  /** Runs before the server listens, such as `seedSampleData`. */
  seedData?: (context: ServerContext) => Promise<unknown>;
  onEmail?: (email: Email) => void;
}

export interface DevServer {
  url: string;
  context: ServerContext;
  close: () => Promise<void>;
}

const EXPOSED_HEADERS = ["Retry-After", "Accept-Ranges", "Content-Range", "Content-Length"];

/** The real app, with CORS for the browser preview and with email handed to `onEmail` in place of SMTP. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const { port = 0, listensOnAllInterfaces = false, dataDirectory, seedData, onEmail } = options;
  const { close: closeStorage, ...storage } = dataDirectory
    ? openPersistentStorage(dataDirectory)
    : openTemporaryStorage();
  const sentEmails: Email[] = [];
  let clockOffsetMs = 0;
  const getCurrentTime = (): Date => new Date(Date.now() + clockOffsetMs);
  const fakeStore = createFakeStore(storage.dataDirectory, getCurrentTime);

  const context: ServerContext = {
    ...storage,
    publicUrl: null,
    trustedProxyCount: 0,
    sendEmail: async (email) => {
      sentEmails.push(email);
      onEmail?.(email);
    },
    purchaseVerifier: fakeStore,
    getCurrentTime,
    logger: pino({ level: "warn" }),
  };

  const app = express().disable("x-powered-by").disable("etag");
  app.use(cors({ exposedHeaders: EXPOSED_HEADERS }));
  if (!dataDirectory) {
    app.use(createTestControls({ context, sentEmails, setClockOffset: (offsetMs) => (clockOffsetMs = offsetMs) }));
  }
  app.use(createFakeStoreRouter(fakeStore, context.logger), createApp(context));

  try {
    await seedData?.(context);
    const server = await startHttpServer(app, { host: listensOnAllInterfaces ? undefined : "127.0.0.1", port });
    const videoWorker = startVideoWorker(context);
    const close = (): Promise<void> => Promise.all([server.close(0), videoWorker.stop()]).then(closeStorage);
    return { url: `http://127.0.0.1:${server.port}`, context, close };
  } catch (error) {
    closeStorage();
    throw error;
  }
}
