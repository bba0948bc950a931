import createClient, { type Client } from "openapi-fetch";
import type { SendRequest } from "./createRequestSender";
import type { paths } from "./schema";

export type ApiClient = Client<paths>;

/** Hands openapi-fetch a body that `SendRequest` has parsed, so that it is not parsed again. */
function createParsedResponse(body: unknown): Response {
  if (body === undefined) return new Response(null, { status: 204 });
  // openapi-fetch calls `json()` when `Content-Length` is any number above 0, and parses `text()` itself otherwise.
  return Object.assign(new Response(null, { headers: { "Content-Length": "1" } }), { json: async () => body });
}

/** A typed client whose calls reject with `ApiError` on every failure. */
export function createApiClient(apiUrl: string, sendRequest: SendRequest): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    fetch: async (request) => {
      const { pathname, search } = new URL(request.url);
      const body = (await request.text()) || undefined;
      const responseBody = await sendRequest({
        method: request.method,
        path: pathname + search,
        headers: body ? { "Content-Type": "application/json" } : {},
        body,
      });
      return createParsedResponse(responseBody);
    },
  });
}

/** Returns the body of a call: `await getResponseData(api.GET("/news"))`. */
export async function getResponseData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new Error("Expected a response body; received none");
  return data;
}
