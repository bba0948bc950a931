import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { updateDisplayName } from "../features/auth/userQueries";
import { saveItem } from "../features/catalogue/itemStore";
import { createQuestion } from "../features/questions/createQuestion";
import { createVideoRecord, storeTestFile } from "../testing/contentFixtures";
import { createConsoleClient } from "../testing/createConsoleClient";
import { createPng } from "../testing/createImportFixture";
import { queueVideo } from "../testing/queueVideo";

const MARKUP = `"'></textarea><x-tag>`;
const ESCAPED_MARKUP = "&quot;&#39;&gt;&lt;/textarea&gt;&lt;x-tag&gt;";

function expectMarkupAsText({ text }: { text: string }) {
  expect(text).toContain(ESCAPED_MARKUP);
  expect(text).not.toContain("<x-tag");
}

test("templates insert nothing unescaped but other templates and the article preview", () => {
  const directory = join(import.meta.dirname, "views");
  const rawExpressions = readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(".eta"))
    .flatMap((name) => readFileSync(join(directory, name), "utf8").match(/(?<=<%~ )[\w.]+/g) ?? []);
  expect(new Set(rawExpressions)).toEqual(new Set(["include", "it.body", "it.articleHtml"]));
});

test("markup in a thread and in an athlete's name is text on every page, and in the email", async () => {
  const { context, signIn, getPage, submitForm, sentEmails } = createConsoleClient();
  const { user } = await signIn();
  updateDisplayName(context, user.id, MARKUP);
  const { id } = await createQuestion(context, { id: randomUUID(), userId: user.id, subject: MARKUP, body: MARKUP });
  await submitForm(`/admin/inbox/${id}/replies`, { body: MARKUP });

  for (const path of ["/admin/inbox", `/admin/inbox/${id}`, "/admin/members", `/admin/members/${user.id}`]) {
    expectMarkupAsText(await getPage(path));
  }
  expect(sentEmails).toEqual([
    { to: user.authProviderId, subject: expect.stringContaining(MARKUP), text: expect.stringContaining(MARKUP) },
  ]);
});

test.each([
  ["news", { title: MARKUP, body: MARKUP }],
  ["events", { title: MARKUP, locationText: MARKUP, startDate: "2027-06-01" }],
])("markup in %s is text in the list, the form and a refused form", async (section, fields) => {
  const { getPage, submitForm } = createConsoleClient();
  const path = `/admin/${section}/${randomUUID()}`;
  expectMarkupAsText(
    await submitForm(path, { ...fields, startDate: MARKUP, localTime: MARKUP, timeZone: MARKUP }).expect(422),
  );
  await submitForm(path, fields).expect(303);
  expectMarkupAsText(await getPage(path));
  expectMarkupAsText(await getPage(`/admin/${section}`));
});

test.each(["article", "pictures", "continuity_plan", "chart"])(
  "markup in every field of a new %s is text",
  async (type) => {
    const { context, getPage, submitForm } = createConsoleClient();
    const path = `/admin/library/items/${randomUUID()}`;
    const mediaKey = await storeTestFile(context, "png", await createPng());
    const slots = { P: { grips: MARKUP, partner: MARKUP, turn: MARKUP, key: MARKUP } };
    const fields = {
      ...{ type, action: "save", title: MARKUP, tags: MARKUP, body: `${MARKUP}\n\n![${MARKUP}](media:${mediaKey})` },
      ...{ pictures: [{ mediaKey, caption: MARKUP }], steps: [{ caption: MARKUP, slots }] },
      ...{ nextExits: [MARKUP], chartRows: [{ name: MARKUP, cells: [MARKUP] }] },
    };
    const invalidFields = {
      ...{ formationCodes: MARKUP, localTime: MARKUP, version: MARKUP, pictures: [{ mediaKey: MARKUP }] },
      steps: [{ formationCode: MARKUP, pictureKey: MARKUP, technique: MARKUP, progressPercent: MARKUP }],
    };
    expectMarkupAsText(await submitForm(path, { ...fields, ...invalidFields }).expect(422));
    await submitForm(path, fields).expect(303);
    expectMarkupAsText(await getPage(path));
    expectMarkupAsText(await getPage("/admin/library"));
  },
);

test("markup in a file name and a video's title is text", async () => {
  const { context, getPage } = createConsoleClient();
  await saveItem(context, createVideoRecord(await storeTestFile(context, "mp4"), { title: MARKUP }));
  await queueVideo(context, Buffer.from("video"), { fileName: `${MARKUP}.mp4`, replacedItemId: "video" });
  for (const path of ["/admin/uploads", "/admin/uploads/jobs", "/admin/library/items/video"]) {
    expectMarkupAsText(await getPage(path));
  }
});

test.each(["library", "members"])("markup in a search of %s is text", async (section) => {
  expectMarkupAsText(await createConsoleClient().getPage(`/admin/${section}`).query({ query: MARKUP, notice: MARKUP }));
});
