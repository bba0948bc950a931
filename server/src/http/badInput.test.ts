import { millisecondsInDay } from "date-fns/constants";
import fc from "fast-check";
import { expect, test } from "vitest";
import openApiDocument from "../../openapi.json";
import { STATUS_BY_ERROR_CODE, type ErrorCode } from "../errors";
import { createSession } from "../features/auth/sessions";
import { createAskClient, createTestPicture } from "../testing/createAskClient";
import { createRequestArbitrary, type Operation, type ValidValues } from "../testing/createRequestArbitrary";
import { createTestServer, type TestServer } from "../testing/createTestServer";
import { listenOnLoopback } from "../testing/listenOnLoopback";
import { apiRoutes } from "./apiRoutes";
import type { RouteContract } from "./defineRoute";

const EMAIL = "athlete@example.com";

const ROUTES = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path,
    operation: operation as Operation,
  })),
);

/** A field that is not listed here receives only bad values. */
async function createValidValues(server: TestServer): Promise<ValidValues> {
  const client = await createAskClient(server, EMAIL);
  const photo = await createTestPicture().jpeg().toBuffer();
  const question = await client.createQuestion({}, photo);
  const { cursor } = (await client.get("/catalogue")).body;
  const [revisionId] = cursor.split(".");
  return {
    "{id}": fc.constant(question.id),
    "{key}": fc.constant(question.photoKey!),
    "{userId}": fc.uuid(),
    id: fc.oneof(fc.uuid(), fc.constant(question.id)),
    email: fc.constant(EMAIL),
    code: fc.constant("123456"),
    refreshToken: fc.constant((await createSession(server.context, EMAIL)).refreshToken),
    since: fc.constantFrom(cursor, `${revisionId}.-99999999999999.1`, `${revisionId}.99999999999999.0`),
    displayName: fc.constant("Sam"),
    proof: fc.constant("proof"),
    subject: fc.constant("Block 21"),
    body: fc.constant("Why do our pieces drift apart?"),
    photo: fc.constantFrom(photo.length, 100, 3, 0).map((sizeBytes) => new Blob([photo.subarray(0, sizeBytes)])),
    itemId: fc.constant("video"),
    videoTimeSec: fc.constant("12.5"),
    discipline: fc.constant("4way"),
    formationCode: fc.constant("21"),
  };
}

/** A success has the route's response schema, and a refusal is a 4xx with the status of its code. */
function isExpectedAnswer({ response }: RouteContract, status: number, text: string): boolean {
  if (status === 204) return response === undefined;
  if (status === 200) return response?.safeParse(JSON.parse(text)).success ?? false;
  const { code } = JSON.parse(text) as { code: ErrorCode };
  return status < 500 && STATUS_BY_ERROR_CODE[code] === status;
}

test("openapi.json lists every route", () => {
  const formatRoute = ({ method, path }: { method: string; path: string }) => `${method.toUpperCase()} ${path}`;
  expect(ROUTES.map(formatRoute).sort()).toEqual(apiRoutes.map(({ contract }) => formatRoute(contract)).sort());
});

test.each(ROUTES)("$method $path answers bad input with no 5xx", async ({ method, path, operation }) => {
  const { contract } = apiRoutes.find(
    ({ contract }) => contract.path === path && contract.method === method.toLowerCase(),
  )!;
  const server = createTestServer();
  const requestArbitrary = createRequestArbitrary(path, operation, await createValidValues(server));
  const origin = await listenOnLoopback(server.app);
  const callerArbitrary = fc.constantFrom("user", "user", "user", "user", "anonymous", "invalidToken");

  const property = fc.asyncProperty(requestArbitrary, callerArbitrary, async (request, caller) => {
    // A new day for each request keeps the daily limits from answering in place of the route.
    server.advanceClock(millisecondsInDay);
    const user = (await server.signIn(EMAIL)).headers;
    const authorization = { user: user.Authorization, anonymous: null, invalidToken: "Bearer e30.e30." }[caller];
    const headers = { ...request.headers, ...(authorization !== null && { Authorization: authorization }) };
    const response = await fetch(origin + request.path, { method, headers, body: request.body });
    const text = await response.text();
    expect(isExpectedAnswer(contract, response.status, text), `${response.status} ${text}`).toBe(true);
  });
  await fc.assert(property, { seed: 1, numRuns: operation.parameters || operation.requestBody ? 200 : 15 });
});

test("a signed URL answers bad range and condition headers with the file or a 4xx", async () => {
  const server = createTestServer();
  const client = await createAskClient(server, EMAIL);
  const { photoKey } = await client.createQuestion({}, await createTestPicture().jpeg().toBuffer());
  const { pathname, search } = new URL((await client.get(`/media/${photoKey}`)).body.url);
  const url = (await listenOnLoopback(server.app)) + pathname + search;
  const names = fc.constantFrom("Range", "Range", "If-Range", "If-Match", "If-None-Match", "If-Unmodified-Since");
  const values = fc.oneof(
    fc.stringMatching(/^bytes=\d{0,20}-\d{0,20}(,\d{0,3}-\d{0,3})?$/),
    fc.constantFrom("*", "bytes=", "items=0-1", "Thu, 01 Jan 1970 00:00:00 GMT"),
    fc.string(),
  );

  const property = fc.asyncProperty(fc.dictionary(names, values), async (headers) => {
    const response = await fetch(url, { headers });
    const text = await response.text();
    if (response.status >= 400) expect(response.status).toBe(STATUS_BY_ERROR_CODE[JSON.parse(text).code as ErrorCode]);
    expect(response.status).toBeLessThan(500);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
