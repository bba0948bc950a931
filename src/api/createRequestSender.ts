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

/** Resolves with the parsed body of a 2xx response, or undefined for 204. Rejects with `ApiError` otherwise. */
export type SendRequest = (request: ApiRequest) => Promise<unknown>;

interface Answer {
  response: Response;
  body: unknown;
}

interface Dependencies {
  apiUrl: string;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  reportReachability: (isReachable: boolean) => void;
}

function createResponseError({ response: { status, headers }, body }: Answer): ApiError {
  const { code = "internal_error", message = "" } = (body ?? {}) as Partial<Schemas["ErrorResponse"]>;
  return new ApiError(code, message, { status, retryAfterSec: Number(headers.get("Retry-After")) || undefined });
}

export function createRequestSender({ apiUrl, fetch, reportReachability }: Dependencies): SendRequest {
  /** Resolves with the API's answer, and rejects when there is none. */
  async function fetchAnswer(request: ApiRequest): Promise<Answer> {
    const { path, timeoutMs = RESPONSE_TIMEOUT_MS, ...options } = request;
    const controller = new AbortController();
    let timeout = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(apiUrl + path, { ...options, signal: controller.signal });
      clearTimeout(timeout);
      if (response.status === 204) return { response, body: undefined };
      if (!response.headers.get("Content-Type")?.startsWith("application/json")) {
        throw new Error(`Response with status ${response.status} is not JSON`);
      }
      timeout = setTimeout(() => controller.abort(), BODY_TIMEOUT_MS);
      // On Android, `text()` resolves with the part received before a dropped connection; only parsing detects that.
      return { response, body: JSON.parse(await response.text()) };
    } finally {
      clearTimeout(timeout);
    }
  }

  return async (request) => {
    const answer = await fetchAnswer(request).catch((cause: unknown) => {
      reportReachability(false);
      throw new ApiError("unreachable", `${request.method} request received no answer from the API`, { cause });
    });
    reportReachability(true);
    if (!answer.response.ok) throw createResponseError(answer);
    return answer.body;
  };
}
