import type { Response } from "express";

/**
 * Closes the connection part-way through the status line. A connection that closes before its first byte makes a
 * browser repeat the request by itself, which would hide the fault from the app.
 */
export function dropConnection(response: Response): void {
  response.socket?.end("HTTP/1.1 ");
}

/** Lets the route run, and drops the connection when it starts to answer. */
export function discardReply(response: Response): void {
  interceptBody(response, () => dropConnection(response));
}

/** Sends the real headers and the first half of the body, then closes the connection. */
export function truncateReply(response: Response): void {
  const write = response.write.bind(response);
  let remainingBytes: number | undefined;
  interceptBody(response, (chunk) => {
    remainingBytes ??= Math.floor(Number(response.get("Content-Length") ?? chunk.length) / 2);
    const sentBytes = chunk.subarray(0, remainingBytes);
    remainingBytes -= sentBytes.length;
    write(sentBytes);
    if (remainingBytes === 0) response.socket?.end();
  });
}

/** Passes each chunk that the route writes to `onChunk` in place of the client, until the connection is closed. */
function interceptBody(response: Response, onChunk: (chunk: Buffer) => void): void {
  const handleChunk = (chunk: string | Uint8Array = ""): boolean => {
    if (response.socket?.writable) onChunk(Buffer.from(chunk));
    return true;
  };
  Object.assign(response, { write: handleChunk, end: handleChunk });
}
