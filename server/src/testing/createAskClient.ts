import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { join, relative } from "node:path";
import sharp, { type Sharp } from "sharp";
import request, { type Response, type Test } from "supertest";
import type { User } from "../features/auth/schemas";
import type { Question } from "../features/questions/schemas";
import type { TestServer } from "./createTestServer";

export interface AskClient {
  user: User;
  headers: { Authorization: string };
  get: (path: string) => Test;
  /** Sends a valid question with a new id, unless `fields` says otherwise. */
  postQuestion: (fields?: Record<string, string>, photo?: Buffer) => Test;
  createQuestion: (fields?: Record<string, string>, photo?: Buffer) => Promise<Question>;
  listQuestions: () => Promise<Question[]>;
  postFollowUp: (questionId: string, fields?: Record<string, string>) => Test;
  downloadMedia: (mediaKey: string | null) => Promise<Response>;
}

/** Signs `email` in at the current clock time, and returns the Ask requests of that user. */
export async function createAskClient({ app, signIn }: TestServer, email?: string): Promise<AskClient> {
  const { user, headers } = await signIn(email);
  const client: AskClient = {
    user,
    headers,
    get: (path) => request(app).get(path).set(headers),
    postQuestion: (fields, photo) => {
      const defaults = { id: randomUUID(), subject: "Block 21", body: "Why do our pieces drift apart?" };
      const form = request(app)
        .post("/questions")
        .set(headers)
        .field({ ...defaults, ...fields });
      return photo ? form.attach("photo", photo, "photo.jpg") : form;
    },
    createQuestion: async (fields, photo) => (await client.postQuestion(fields, photo).expect(200)).body,
    listQuestions: async () => (await client.get("/questions").expect(200)).body.questions,
    postFollowUp: (questionId, fields) =>
      request(app)
        .post(`/questions/${questionId}/replies`)
        .set(headers)
        .send({ id: randomUUID(), body: "And on the close?", ...fields }),
    downloadMedia: async (mediaKey) => {
      const { pathname, search } = new URL((await client.get(`/media/${mediaKey}`).expect(200)).body.url);
      return request(app).get(pathname + search);
    },
  };
  return client;
}

export function createTestPicture(width = 60, height = 40): Sharp {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

/** Returns the sorted relative path of every file below `directory`. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}
