import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { millisecondsInMinute } from "date-fns/constants";

export interface HttpServer {
  port: number;
  /** Stops listening, lets running requests finish for `gracePeriodMs`, then closes their connections. */
  close: (gracePeriodMs: number) => Promise<void>;
}

const IDLE_CHECK_INTERVAL_MS = 50;

/** An undefined `host` listens on every interface, and `port` 0 on a free port. */
export async function startHttpServer(
  listener: RequestListener,
  address: { host: string | undefined; port: number },
): Promise<HttpServer> {
  const server = createServer(
    {
      // Longer than a reverse proxy's usual 60 s, so that the proxy never reuses a connection that is closing.
      keepAliveTimeout: 75_000,
      // Node's default of five minutes would cut off a 50 MB picture or a video chunk on a slow link.
      requestTimeout: 30 * millisecondsInMinute,
    },
    listener,
  );
  await once(server.listen(address), "listening").catch((error: NodeJS.ErrnoException) => {
    if (error.code === "EADDRINUSE") {
      throw new Error(`Port ${address.port} is already in use; stop the process that holds it or choose another port`);
    }
    throw new Error(`Cannot listen on HOST ${address.host} and PORT ${address.port}: ${error.message}`, {
      cause: error,
    });
  });

  return {
    port: (server.address() as AddressInfo).port,
    close: async (gracePeriodMs) => {
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const graceTimer = setTimeout(() => server.closeAllConnections(), gracePeriodMs);
      await once(server.close(), "close");
      clearInterval(idleTimer);
      clearTimeout(graceTimer);
    },
  };
}
