import { pino, type DestinationStream } from "pino";
import { createRejectingPurchaseVerifier } from "../adapters/createRejectingPurchaseVerifier";
import { createSmtpEmailSender } from "../adapters/createSmtpEmailSender";
import { openDataDirectory } from "../db/openDataDirectory";
import type { Configuration } from "./parseConfiguration";
import type { ServerContext } from "./ServerContext";

/** The production dependencies, shared by the server and the CLI. */
export function createServerContext(configuration: Configuration, logDestination: DestinationStream): ServerContext {
  const { dataDirectory, authSecret, publicUrl, trustedProxyCount, logLevel } = configuration;
  return {
    database: openDataDirectory(dataDirectory),
    dataDirectory,
    authSecret,
    publicUrl,
    trustedProxyCount,
    sendEmail: createSmtpEmailSender(configuration),
    purchaseVerifier: createRejectingPurchaseVerifier(),
    getCurrentTime: () => new Date(),
    logger: pino({ level: logLevel, timestamp: pino.stdTimeFunctions.isoTime }, logDestination),
  };
}
