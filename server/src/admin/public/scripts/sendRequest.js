import { getElement } from "./getElement.js";

/** A weak link can stall without closing. A request that makes no progress for this long counts as lost. */
const STALL_TIMEOUT_MS = 60_000;

/** @type {Partial<Record<number, string>>} */
const MESSAGE_BY_STATUS = {
  0: "the connection was lost",
  401: "you have been signed out; sign in and try again",
  403: "this page is out of date; reload it and try again",
};

export class RequestError extends Error {
  /**
   * @param {number} status 0 when no response arrived.
   * @param {string} [serverMessage]
   */
  constructor(status, serverMessage) {
    super(MESSAGE_BY_STATUS[status] ?? serverMessage ?? `the server answered ${status}`);
    // A reverse proxy answers 502 to 504, without the server's message, while the server restarts.
    this.isTemporary = status === 0 || (status >= 500 && !serverMessage);
  }
}

/** @param {unknown} error */
export function describeError(error) {
  return error instanceof Error ? error.message : String(error);
}

/**
 * Sends a Blob as bytes or anything else as JSON, and resolves with the JSON reply. `fetch` reports no progress.
 * @template Reply
 * @param {"POST" | "PUT"} method
 * @param {string} url
 * @param {object} body
 * @param {{ signal?: AbortSignal, onProgress?: (sentBytes: number) => void }} [options]
 * @returns {Promise<Reply>}
 */
export function sendRequest(method, url, body, { signal, onProgress } = {}) {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    const isBlob = body instanceof Blob;
    request.open(method, url);
    request.responseType = "json";
    request.setRequestHeader("Content-Type", isBlob ? "application/octet-stream" : "application/json");
    request.setRequestHeader("X-CSRF-Token", getElement(document, "meta[name=csrf-token]", HTMLMetaElement).content);
    request.setRequestHeader("X-Requested-With", "XMLHttpRequest");
    request.upload.onprogress = ({ loaded }) => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
      onProgress?.(loaded);
    };
    request.onloadend = () => {
      clearTimeout(stallTimer);
      signal?.removeEventListener("abort", abortRequest);
      if (signal?.aborted) reject(signal.reason);
      else if (request.status !== 200) reject(new RequestError(request.status, request.response?.message));
      // A reply that was cut short, or a Wi-Fi login page, has status 200 but no JSON.
      else if (request.response === null) reject(new RequestError(0));
      else resolve(request.response);
    };
    signal?.addEventListener("abort", abortRequest);
    request.send(isBlob ? body : JSON.stringify(body));
  });
}
