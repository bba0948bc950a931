import type { Database } from "better-sqlite3";
import type { Logger } from "pino";
import type { PurchaseVerifier } from "../ports/PurchaseVerifier";
import type { SendEmail } from "../ports/SendEmail";

/** The dependencies of every use case. The release entry, the dev entry, the CLI and tests each build one. */
export interface ServerContext {
  database: Database;
  /** Holds the database, media files and uploads. */
  dataDirectory: string;
  /** The root secret from which each signing and hashing key is derived. */
  authSecret: string;
  /** The origin of signed URLs. `null` uses the request's host, which only the dev entry and tests do. */
  publicUrl: string | null;
  /** The number of reverse proxies whose `X-Forwarded-For` entry is trusted. */
  trustedProxyCount: number;
  sendEmail: SendEmail;
  purchaseVerifier: PurchaseVerifier;
  getCurrentTime: () => Date;
  logger: Logger;
}
