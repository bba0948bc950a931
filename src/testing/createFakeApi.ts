import type { Adapters } from "../composition/Adapters";

export interface RecordedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Record<string, string>;
  body: unknown;
}

/** Returns a JSON body, a `Response`, or undefined for 204. Throwing drops the connection. */
type Handler = (request: RecordedRequest) => unknown;

export interface FakeApi {
  fetch: Adapters["fetch"];
  requests: RecordedRequest[];
  /** `route` is such as `GET /news`. A route without a handler is unreachable. */
  setHandler: (route: string, handler: Handler) => void;
}

export function createErrorResponse(status: number, code: string, headers: Record<string, string> = {}): Response {
  return createJsonResponse({ code, message: code }, status, headers);
}

function createJsonResponse(body: unknown, status = 200, headers: Record<string, string> = {}): Response {
  return new Response(JSON.stringify(body), { status, headers: { "Content-Type": "application/json", ...headers } });
}

/** Scripted answers for unit tests. It fails as Expo's fetch does: with a plain Error, also when aborted. */
export function createFakeApi(): FakeApi {
  const handlers = new Map<string, Handler>([["GET /health", () => ({ status: "ok" })]]);
  const requests: RecordedRequest[] = [];

  const fetch: FakeApi["fetch"] = async (url, { method = "GET", headers, body, signal }) => {
    const { pathname: path, searchParams: query } = new URL(url);
    const parsedBody: unknown = typeof body === "string" ? JSON.parse(body) : body;
    const request = { method, path, query, headers: { ...headers } as Record<string, string>, body: parsedBody };
    requests.push(request);
    const handler = handlers.get(`${method} ${path}`);
    if (!handler) throw new Error("fetch failed: Could not connect to the server");

    const abortion = new Promise((_, reject) => {
      signal?.addEventListener("abort", () => reject(new Error("fetch failed: Fetch request has been canceled")));
    });
    const result = await Promise.race([handler(request), abortion]);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : createJsonResponse(result);
  };

  return { fetch, requests, setHandler: (route, handler) => handlers.set(route, handler) };
}
