import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Request, Response } from "express";

const compress = promisify(gzip);

/** A shorter body fits in one packet anyway. */
const MIN_COMPRESSED_LENGTH = 1024;

/** Sends `value` as JSON, compressed on the thread pool if it is long and the client accepts gzip. */
export async function sendCompressedJson(request: Request, response: Response, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  const shouldCompress = json.length >= MIN_COMPRESSED_LENGTH && request.acceptsEncodings("gzip") === "gzip";
  const body = shouldCompress ? await compress(json) : json;

  response.setHeader("Content-Type", "application/json; charset=utf-8");
  response.setHeader("Content-Length", Buffer.byteLength(body));
  response.vary("Accept-Encoding");
  if (shouldCompress) response.setHeader("Content-Encoding", "gzip");
  response.end(body);
}
