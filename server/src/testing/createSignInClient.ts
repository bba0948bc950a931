import request, { type Test } from "supertest";
import type { ServerContext } from "../composition/ServerContext";
import type { Session } from "../features/auth/schemas";
import { createTestServer, type TestServer } from "./createTestServer";

export const DEFAULT_EMAIL = "sam@example.com";

interface SignInClient extends TestServer {
  requestCode: (email?: string) => Test;
  /** Requests a code and returns it as read from the email. */
  receiveCode: (email?: string) => Promise<string>;
  verifyCode: (code: string, email?: string) => Test;
  startSession: () => Promise<Session>;
  refresh: (refreshToken: string) => Test;
}

/** A test server with the requests of the sign-in flow. */
export function createSignInClient(overrides?: Partial<ServerContext>): SignInClient {
  const server = createTestServer(overrides);
  const postJson = (path: string, body: object): Test => request(server.app).post(path).send(body);

  const client: SignInClient = {
    ...server,
    requestCode: (email = DEFAULT_EMAIL) => postJson("/auth/request-code", { email }),
    receiveCode: async (email) => {
      await client.requestCode(email).expect(204);
      return readCode(server.sentEmails.at(-1)?.text);
    },
    verifyCode: (code, email = DEFAULT_EMAIL) => postJson("/auth/verify", { email, code }),
    startSession: async () => (await client.verifyCode(await client.receiveCode()).expect(200)).body,
    refresh: (refreshToken) => postJson("/auth/refresh", { refreshToken }),
  };
  return client;
}

export function readCode(emailText: string | undefined): string {
  const code = emailText?.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`emailText holds no six-digit code; received ${emailText}`);
  return code;
}
