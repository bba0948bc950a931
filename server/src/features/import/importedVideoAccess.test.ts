import { readFileSync } from "node:fs";
import request from "supertest";
import { expect, it } from "vitest";
import { grantPlan } from "../entitlement/planGrants";
import { createClip } from "../../testing/testClips";
import { createImportFixture, createItemsCsv } from "../../testing/createImportFixture";

async function importPaidVideo() {
  const fixture = createImportFixture({ "items.csv": createItemsCsv("a.mov"), "a.mov": readFileSync(createClip()) });
  await fixture.runImport();
  return { ...fixture, ...(await fixture.signIn()), rendition: fixture.getItem()!.renditions[0]! };
}

it("serves an imported video to a subscriber", async () => {
  const { app, context, user, headers, rendition } = await importPaidVideo();
  grantPlan(context, { userId: user.id, plan: "four_way", dayCount: 1 });

  const { body } = await request(app).get(`/media/${rendition.mediaKey}`).set(headers).expect(200);
  const { pathname, search } = new URL(body.url);
  const response = await request(app).get(pathname + search);

  expect(response.headers).toMatchObject({ "content-type": "video/mp4", "content-length": `${rendition.sizeBytes}` });
});

it("refuses an imported video to a free user", async () => {
  const { app, headers, rendition } = await importPaidVideo();
  const response = await request(app).get(`/media/${rendition.mediaKey}`).set(headers);
  expect(response.status).toBe(403);
});
