import { createApiClient, getResponseData } from "./createApiClient";

// React Native installs these three classes from whatwg-fetch. Jest's `URL` is already Expo's.
beforeAll(() => {
  const { Headers, Request, Response } = jest.requireActual<typeof globalThis>("whatwg-fetch");
  Object.assign(globalThis, { Headers, Request, Response });
});

function createClient(responseBody: unknown) {
  const sendRequest = jest.fn().mockResolvedValue(responseBody);
  return { sendRequest, api: createApiClient("http://127.0.0.1:3000", sendRequest) };
}

test("a GET passes its encoded query and no body", async () => {
  const { api, sendRequest } = createClient({});

  await api.GET("/catalogue", { params: { query: { since: "a b&c" } } });

  expect(sendRequest).toHaveBeenCalledWith({ method: "GET", path: "/catalogue?since=a%20b%26c", headers: {} });
});

test("JSON with non-ASCII text passes both ways", async () => {
  const body = { displayName: "Zoë 🪂" };
  const { api, sendRequest } = createClient(body);

  expect(await getResponseData(api.PATCH("/me", { body }))).toEqual(body);
  expect(sendRequest).toHaveBeenCalledWith(expect.objectContaining({ method: "PATCH", body: JSON.stringify(body) }));
});

test("the sender's parsed body is returned without a second parse", async () => {
  const responseBody = { news: [] };

  expect(await getResponseData(createClient(responseBody).api.GET("/news"))).toBe(responseBody);
});

test("an empty answer has no data", async () => {
  const { api } = createClient(undefined);

  const { data, response } = await api.POST("/auth/request-code", { body: { email: "sam@example.com" } });

  expect([data, response.status]).toEqual([undefined, 204]);
});
