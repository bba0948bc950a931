import { createHmac, timingSafeEqual } from "node:crypto";
import { secondsInHour } from "date-fns/constants";
import type { Request } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { deriveKey } from "../../deriveKey";
import { ApplicationError } from "../../errors";
import type { SignedUrl } from "./schemas";

/** Long enough for a slow download, or for a video left paused between jumps. */
export const SIGNED_URL_LIFETIME_SEC = 6 * secondsInHour;

/** A file directly inside a subdirectory of the data directory. */
export interface FileLocation {
  directoryName: string;
  fileName: string;
}

function formatUrlPath({ directoryName, fileName }: FileLocation): string {
  return `/files/${encodeURIComponent(directoryName)}/${encodeURIComponent(fileName)}`;
}

function calculateSignature({ authSecret }: ServerContext, location: FileLocation, expires: string): string {
  return createHmac("sha256", deriveKey(authSecret, "file-url"))
    .update(`${formatUrlPath(location)}?${expires}`)
    .digest("hex");
}

export function getPublicOrigin({ publicUrl }: ServerContext, request: Request): string {
  return publicUrl?.replace(/\/$/, "") ?? `${request.protocol}://${request.host}`;
}

/** Anyone who holds the URL can read the file until it expires, so check the user's access first. */
export function createSignedUrl(context: ServerContext, input: FileLocation & { origin: string }): SignedUrl {
  const expiresAtSec = Math.floor(context.getCurrentTime().getTime() / 1000) + SIGNED_URL_LIFETIME_SEC;
  const signature = calculateSignature(context, input, String(expiresAtSec));
  return {
    url: `${input.origin}${formatUrlPath(input)}?expires=${expiresAtSec}&signature=${signature}`,
    expiresAt: new Date(expiresAtSec * 1000).toISOString(),
  };
}

/** Throws `invalid_signature` or `expired_signature` unless `query` is a current signature for `location`. */
export function verifySignedUrl(context: ServerContext, location: FileLocation, query: Request["query"]): void {
  const expires = String(query.expires);
  const received = Buffer.from(String(query.signature));
  const expected = Buffer.from(calculateSignature(context, location, expires));
  if (received.length !== expected.length || !timingSafeEqual(received, expected)) {
    throw new ApplicationError("invalid_signature", "signature does not match the URL's path and expires parameter");
  }
  if (Number(expires) * 1000 <= context.getCurrentTime().getTime()) {
    throw new ApplicationError("expired_signature", `The URL expired at Unix time ${expires}; request a new one`);
  }
}
