import { readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { findItemRecord, saveItem } from "../../features/catalogue/itemStore";
import { listJobs } from "../../features/uploads/jobQueries";
import { createItemRecord, createVideoRecord, storeTestFile } from "../../testing/contentFixtures";
import { createConsoleClient } from "../../testing/createConsoleClient";
import { queueVideo } from "../../testing/queueVideo";

const PATH = "/admin/library/items/article";

test("a deleted item leaves the library and has no page", async () => {
  const { context, submitForm, getPage } = createConsoleClient();
  await saveItem(context, createItemRecord({ status: "withdrawn" }));
  await submitForm(`${PATH}/delete`).expect(303);
  expect((await getPage("/admin/library?state=withdrawn")).text).toContain("No content matches");
  await getPage(PATH).expect(404);
});

test("an item that another coach has just published is not deleted", async () => {
  const { context, submitForm } = createConsoleClient();
  await saveItem(context, createItemRecord());
  await submitForm(`${PATH}/delete`).expect("Location", `${PATH}?notice=not-deleted`);
  expect(findItemRecord(context, "article")?.status).toBe("published");
});

test("deleting a video discards its waiting replacement", async () => {
  const { context, submitForm } = createConsoleClient();
  await saveItem(context, createVideoRecord(await storeTestFile(context, "mp4"), { status: "draft" }));
  await queueVideo(context, Buffer.from("video"), { replacedItemId: "video" });
  await submitForm("/admin/library/items/video/delete").expect(303);
  expect([listJobs(context), readdirSync(join(context.dataDirectory, "uploads"))]).toEqual([[], []]);
});

test("text typed into an item that another coach has deleted can be saved as a new item", async () => {
  const { context, submitForm, getAsAthlete } = createConsoleClient();
  await saveItem(context, createItemRecord({ status: "draft" }));
  await submitForm(`${PATH}/delete`);
  const fields = { type: "article", title: "Keys", body: "Who keys what.", access: "free", action: "publish" };

  const { text } = await submitForm(PATH, fields).expect(422);
  expect(text).toMatch(/Another coach has deleted this item.*Who keys what/s);
  await submitForm(String(/(?<=action=")\/admin\/library\/items\/[^"]+/.exec(text)), fields).expect(303);
  expect((await getAsAthlete("/catalogue")).items).toMatchObject([{ title: "Keys" }]);
});
