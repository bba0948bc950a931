import { join } from "node:path";
import type { Response } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import type { FileLocation } from "./signedUrls";

type SendError = Error & { code?: string; status?: number; syscall?: string };

function isClientDisconnect(error: SendError): boolean {
  return error.code === "ECONNABORTED" || error.syscall === "write";
}

/** Sends a file with its content type and range support, and rejects with an error that names no server path. */
export async function sendStoredFile(
  { dataDirectory }: ServerContext,
  response: Response,
  { directoryName, fileName, cacheControl }: FileLocation & { cacheControl: string },
): Promise<void> {
  const options = { root: join(dataDirectory, directoryName), headers: { "Cache-Control": cacheControl } };
  const error = await new Promise<SendError | undefined>((resolve) => response.sendFile(fileName, options, resolve));
  // A player closes the connection on every seek.
  if (!error || isClientDisconnect(error)) return;

  // The error response must not be cached as if it were the file.
  if (!response.headersSent) response.set("Cache-Control", "no-store");
  if (error.status === 404) throw new ApplicationError("not_found", `File "${fileName}" no longer exists`);
  throw error;
}
