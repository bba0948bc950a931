import { ApiError } from "./ApiError";
import type { Schemas } from "./types";

const RESPONSE_TIMEOUT_MS = 10_000;
/** A server that has begun to answer gets longer, so that a large catalogue arrives on one bar of signal. */
const BODY_TIMEOUT_MS = 60_000;

export interface ApiRequest {
  method: string;
  /** The path and query, such as `/catalogue?since=4`. */
  path: string;
  headers?: Record<string, string>;
  body?: string | FormData;
  /** The time allowed until the response's headers arrive. */
  timeoutMs?: number;
}

/** Resolves with the JSON text of a 2xx response, which is empty for 204. Rejects with `ApiError` otherwise. */
export type SendRequest = (request: ApiRequest) => Promise<string>;

interface Dependencies {
  apiUrl: string;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  reportReachability: (isReachable: boolean) => void;
}

export function createRequestSender({ apiUrl, fetch, reportReachability }: Dependencies): SendRequest {
  async function fetchResponse(request: ApiRequest): Promise<{ response: Response; text: string }> {
    const { path, timeoutMs = RESPONSE_TIMEOUT_MS, ...options } = request;
    const controller = new AbortController();
    let timeout = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(apiUrl + path, { ...options, signal: controller.signal });
      clearTimeout(timeout);
      timeout = setTimeout(() => controller.abort(), BODY_TIMEOUT_MS);
      if (response.status !== 204 && !response.headers.get("Content-Type")?.startsWith("application/json")) {
        throw new Error(`Response with status ${response.status} is not JSON`);
      }
      return { response, text: await response.text() };
    } catch (cause) {
      reportReachability(false);
      throw new ApiError("unreachable", `${request.method} request received no answer from the API`, { cause });
    } finally {
      clearTimeout(timeout);
    }
  }

  return async (request) => {
    const { response, text } = await fetchResponse(request);
    reportReachability(true);
    if (response.ok) return text;

    const { code = "internal_error", message = "" } = JSON.parse(text) as Partial<Schemas["ErrorResponse"]>;
    const retryAfterSec = Number(response.headers.get("Retry-After")) || undefined;
    throw new ApiError(code, message, { status: response.status, retryAfterSec });
  };
}
