import { createDeferred } from "../testing/createDeferred";
import { createErrorResponse, createFakeApi } from "../testing/createFakeApi";
import { createRequestSender, type ApiRequest } from "./createRequestSender";

const JSON_HEADERS = { "Content-Type": "application/json" };

function sendRequest(handler: () => unknown, options: Partial<ApiRequest> = {}) {
  const api = createFakeApi();
  api.setHandler("GET /news", handler);
  const reportReachability = jest.fn();
  const send = createRequestSender({ apiUrl: "http://127.0.0.1", fetch: api.fetch, reportReachability });
  const onSettled = jest.fn();
  const result = send({ method: "GET", path: "/news", ...options });
  result.then(onSettled, onSettled);
  return { result, onSettled, reportReachability };
}

test.each([
  [undefined, 10_000],
  [45_000, 45_000],
])("with timeoutMs %s, a silent server is unreachable after %i ms", async (timeoutMs, expectedMs) => {
  const { result, onSettled } = sendRequest(() => createDeferred().promise, { timeoutMs });
  await jest.advanceTimersByTimeAsync(expectedMs - 1);
  expect(onSettled).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);

  await expect(result).rejects.toMatchObject({ code: "unreachable" });
});

test("a body that stalls is aborted after a minute", async () => {
  let signal: AbortSignal | null | undefined;
  const response = new Response("{}", { headers: JSON_HEADERS });
  jest.spyOn(response, "text").mockReturnValue(createDeferred<string>().promise);
  const fetch = async (_url: string, options: RequestInit) => {
    signal = options.signal;
    return response;
  };
  void createRequestSender({ apiUrl: "", fetch, reportReachability: jest.fn() })({ method: "GET", path: "/news" });
  await jest.advanceTimersByTimeAsync(59_999);
  expect(signal?.aborted).toBe(false);

  await jest.advanceTimersByTimeAsync(1);

  expect(signal?.aborted).toBe(true);
});

test.each([
  ["a Wi-Fi login page", new Response("<html>")],
  ["a gateway's error page", new Response("<html>", { status: 502 })],
  ["a body cut short, which Android resolves with,", new Response('{"news":[{}', { headers: JSON_HEADERS })],
  ["a malformed error body", new Response('{"code":', { status: 500, headers: JSON_HEADERS })],
])("%s counts as unreachable", async (_, response) => {
  const { result, reportReachability } = sendRequest(() => response);

  await expect(result).rejects.toMatchObject({ name: "ApiError", code: "unreachable" });
  expect(reportReachability.mock.calls).toEqual([[false]]);
});

test("an API error carries its code, status and Retry-After, and counts as reachable", async () => {
  const { result, reportReachability } = sendRequest(() =>
    createErrorResponse(429, "rate_limited", { "Retry-After": "60" }),
  );

  await expect(result).rejects.toMatchObject({ code: "rate_limited", status: 429, retryAfterSec: 60 });
  expect(reportReachability.mock.calls).toEqual([[true]]);
});

test("a 204 resolves with no body and leaves no timer", async () => {
  expect(await sendRequest(() => undefined).result).toBeUndefined();
  expect(jest.getTimerCount()).toBe(0);
});
