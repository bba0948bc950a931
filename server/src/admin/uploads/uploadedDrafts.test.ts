import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { saveItem } from "../../features/catalogue/itemStore";
import { setJobStatus } from "../../features/uploads/jobQueries";
import { createVideoRecord, storeTestFile } from "../../testing/contentFixtures";
import { createConsoleClient, readHiddenField } from "../../testing/createConsoleClient";
import { queueVideo } from "../../testing/queueVideo";
import { getItemPath } from "../library/itemPaths";

async function createTwoDrafts() {
  const client = createConsoleClient();
  const { context, getPage, submitForm } = client;
  const createDraft = async (title: string) => {
    const { id } = await queueVideo(context, Buffer.from("video"));
    await saveItem(context, createVideoRecord(await storeTestFile(context, "mp4"), { id, title, status: "draft" }));
    setJobStatus(context, id, "done");
    return id;
  };
  const submitItem = async (itemId: string, action: string) => {
    const version = readHiddenField((await getPage(getItemPath(itemId))).text, "version");
    return submitForm(getItemPath(itemId), { version, title: "Block 21", action });
  };
  return { ...client, submitItem, firstId: await createDraft("IMG 1"), secondId: await createDraft("IMG 2") };
}

test.each([
  ["save", "saved"],
  ["publish", "published"],
])("%s on an uploaded draft opens the next one", async (action, outcome) => {
  const { submitItem, getPage, firstId } = await createTwoDrafts();
  const { text } = await getPage(String((await submitItem(firstId, action)).get("Location")));
  expect(text).toContain(`The previous video was ${outcome}.`);
  expect(text).toContain("<h1>IMG 2</h1>");
});

test("the last uploaded draft leads back to the list", async () => {
  const { submitItem, secondId } = await createTwoDrafts();
  expect((await submitItem(secondId, "save")).get("Location")).toBe("/admin/uploads?notice=saved");
});

test("a video that is published from its own page leaves the list", async () => {
  const { submitItem, getPage, firstId, secondId } = await createTwoDrafts();
  await submitItem(firstId, "publish");
  expect((await getPage("/admin/uploads/jobs")).text.match(/(?<=data-job-id=")[^"]+/g)).toEqual([secondId]);
});

test("a dismissed draft stays in the library, and the page says so", async () => {
  const { submitForm, getPage, firstId } = await createTwoDrafts();
  await submitForm(`/admin/uploads/${firstId}/dismiss`).expect("Location", "/admin/uploads?notice=kept-as-draft");
  expect((await getPage("/admin/library?state=draft")).text).toContain("IMG 1");
});

test("Publish all says so when one of its videos has left the list", async () => {
  const { submitForm, firstId } = await createTwoDrafts();
  const response = await submitForm("/admin/uploads/publish", { jobIds: [firstId, randomUUID()] });
  expect(response.get("Location")).toBe("/admin/uploads?notice=not-all-published");
});
