import request, { type Response, type Test } from "supertest";
import type { ServerContext } from "../composition/ServerContext";
import { addCoach } from "../features/coaches/coachQueries";
import { createCoachSession } from "../features/coaches/coachSessions";
import { createCsrfToken } from "../admin/session/csrf";
import { createTestServer, type TestServer } from "./createTestServer";

export const COACH_EMAIL = "coach@example.com";

export interface ConsoleClient extends TestServer {
  cookie: string;
  getPage: (path: string) => Test;
  /** Sends `fields` as a browser sends a form, with the CSRF token. */
  submitForm: (path: string, fields?: object) => Test;
  /** A request as the console's scripts send it. */
  sendScriptRequest: (method: "post" | "put", path: string) => Test;
  /** The JSON that the API gives a free athlete. */
  getAsAthlete: (path: string) => Promise<Response["body"]>;
}

/** Starts a coach's session and returns the headers of a script's request in it, for a server on plain HTTP. */
export function createCoachHeaders(
  context: ServerContext,
): Record<"Cookie" | "X-CSRF-Token" | "X-Requested-With", string> {
  addCoach(context, COACH_EMAIL);
  const token = createCoachSession(context, COACH_EMAIL);
  return {
    Cookie: `onlevel_console=${token}`,
    "X-CSRF-Token": createCsrfToken(context, token),
    "X-Requested-With": "XMLHttpRequest",
  };
}

export function readHiddenField(html: string, name: string): string {
  const value = new RegExp(`name="${name}" value="([^"]*)"`).exec(html)?.[1];
  if (value === undefined) throw new Error(`html has no field named ${name}`);
  return value;
}

/** The text of the error or hint beside the field with this path, such as `steps.0.caption`. */
export function readFieldError(html: string, field: string): string | undefined {
  return new RegExp(`id="field-${field.replaceAll(".", "-")}-note" class="error">([^<]*)`).exec(html)?.[1];
}

/** Names nested values as the console's forms do, such as `steps[0][caption]`; supertest leaves the index out. */
function listFormEntries(fields: object, parentName?: string): [string, string][] {
  return Object.entries(fields).flatMap(([key, value]) => {
    const name = parentName ? `${parentName}[${key}]` : key;
    return typeof value === "object" ? listFormEntries(value, name) : [[name, String(value)]];
  });
}

/** A test server with a coach signed in to the console. */
export function createConsoleClient(overrides?: Partial<ServerContext>): ConsoleClient {
  const server = createTestServer(overrides);
  const headers = createCoachHeaders(server.context);
  return {
    ...server,
    cookie: headers.Cookie,
    getPage: (path) => request(server.app).get(path).set("Cookie", headers.Cookie),
    submitForm: (path, fields) =>
      request(server.app)
        .post(path)
        .set("Cookie", headers.Cookie)
        .type("form")
        .send(String(new URLSearchParams(listFormEntries({ ...fields, csrfToken: headers["X-CSRF-Token"] })))),
    sendScriptRequest: (method, path) => request(server.app)[method](path).set(headers),
    getAsAthlete: async (path) => {
      const athlete = await server.signIn();
      return (await request(server.app).get(path).set(athlete.headers).expect(200)).body;
    },
  };
}
