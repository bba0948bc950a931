import request from "supertest";
import { expect, it } from "vitest";
import { createNewsItem } from "../features/news/queries";
import { createTestServer } from "../testing/createTestServer";

const LONG_BODY = "Stay on level. ".repeat(200);

it.each([
  { length: "long", body: LONG_BODY, acceptEncoding: "gzip, br", expectedEncoding: "gzip" },
  { length: "long", body: LONG_BODY, acceptEncoding: "identity", expectedEncoding: undefined },
  { length: "long", body: LONG_BODY, acceptEncoding: "gzip;q=0", expectedEncoding: undefined },
  { length: "short", body: "Stay on level.", acceptEncoding: "gzip", expectedEncoding: undefined },
])(
  "sends a $length response for Accept-Encoding $acceptEncoding with Content-Encoding $expectedEncoding",
  async ({ body, acceptEncoding, expectedEncoding }) => {
    const { app, context, signIn } = createTestServer();
    createNewsItem(context, { title: "Camp", body });
    const { headers } = await signIn();

    const response = await request(app).get("/news").set(headers).set("Accept-Encoding", acceptEncoding);

    expect(response.headers["content-encoding"]).toBe(expectedEncoding);
    expect(response.body.news).toMatchObject([{ body }]);
  },
);
