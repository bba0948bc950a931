import createClient, { type Client } from "openapi-fetch";
import type { SendRequest } from "./createRequestSender";
import type { paths } from "./schema";

export type ApiClient = Client<paths>;

/** A typed client whose calls reject with `ApiError` on every failure. */
export function createApiClient(apiUrl: string, sendRequest: SendRequest): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    fetch: async (request) => {
      const { pathname, search } = new URL(request.url);
      const body = (await request.text()) || undefined;
      const text = await sendRequest({
        method: request.method,
        path: pathname + search,
        headers: body ? { "Content-Type": "application/json" } : {},
        body,
      });
      return text ? new Response(text) : new Response(null, { status: 204 });
    },
  });
}

/** Returns the body of a call: `await getResponseData(api.GET("/news"))`. */
export async function getResponseData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new Error("Expected a response body; received none");
  return data;
}
