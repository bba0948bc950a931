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
    subject: fc.constant("Block 21"),
    body: fc.constant("Why do our pieces drift apart?"),
    photo: fc.constantFrom(photo.length, 100, 3, 0).map((sizeBytes) => new Blob([photo.subarray(0, sizeBytes)])),
    itemId: fc.constant("video"),
    videoTimeSec: fc.constant("12.5"),
    discipline: fc.constant("4way"),
    formationCode: fc.constant("21"),
  };
}

function isExpectedAnswer(status: number, text: string): boolean {
  if (status < 300) return true;
  const { code } = JSON.parse(text) as { code: ErrorCode };
  return status !== 500 && STATUS_BY_ERROR_CODE[code] === status;
}

test.each(ROUTES)("$method $path answers bad input with no 500", async ({ method, path, operation }) => {
  const server = createTestServer();
  const requestArbitrary = createRequestArbitrary(path, operation, await createValidValues(server));
  const origin = await listenOnLoopback(server.app);
  const callerArbitrary = fc.constantFrom("user", "user", "user", "user", "anonymous", "invalidToken");

  const property = fc.asyncProperty(requestArbitrary, callerArbitrary, async (request, caller) => {
    // A new day for each request keeps the daily limits from answering in place of the route.
    server.advanceClock(millisecondsInDay);
    const user = (await server.signIn(EMAIL)).headers;
    const authorization = { user, anonymous: {}, invalidToken: { Authorization: "Bearer e30.e30." } }[caller];
    const headers = { ...request.headers, ...authorization };
    const response = await fetch(origin + request.path, { method, headers, body: request.body });
    const text = await response.text();
    expect(isExpectedAnswer(response.status, text), `${response.status} ${text}`).toBe(true);
  });
  await fc.assert(property, { seed: 1, numRuns: operation.parameters || operation.requestBody ? 200 : 15 });
});
