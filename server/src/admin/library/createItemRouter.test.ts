import { randomUUID } from "node:crypto";
import { millisecondsInHour } from "date-fns/constants";
import { expect, test } from "vitest";
import { findItemRecord, saveItem } from "../../features/catalogue/itemStore";
import { createItemRecord, createVideoRecord, storeTestFile } from "../../testing/contentFixtures";
import { createConsoleClient, readFieldError, readHiddenField } from "../../testing/createConsoleClient";
import { createPng } from "../../testing/createImportFixture";

const ITEM_ID = randomUUID();
const PATH = `/admin/library/items/${ITEM_ID}`;
const ARTICLE = { type: "article", title: "Keys", body: "Who keys what.", access: "free" };

function createClient() {
  const client = createConsoleClient();
  const readVersion = async () => {
    const page = await client.getPage(PATH);
    return page.ok ? readHiddenField(page.text, "version") : "";
  };
  return {
    ...client,
    readVersion,
    submitItem: async (action: string, fields: object) =>
      client.submitForm(PATH, { version: await readVersion(), ...fields, action }),
    getItem: () => findItemRecord(client.context, ITEM_ID),
    listVisibleItems: async () => (await client.getAsAthlete("/catalogue")).items,
    uploadPicture: async (width: number): Promise<string> =>
      (
        await client
          .sendScriptRequest("post", "/admin/pictures")
          .type("bin")
          .send(await createPng(width))
      ).body.mediaKey,
  };
}

test("a draft reaches the app only when it is published", async () => {
  const { submitItem, listVisibleItems } = createClient();
  await submitItem("save", ARTICLE);
  expect(await listVisibleItems()).toEqual([]);
  await submitItem("publish", { ...ARTICLE, formationCodes: "a-13, k", tags: "Keys, Tunnel time," });
  expect(await listVisibleItems()).toMatchObject([{ formationCodes: ["A", "13", "K"], tags: ["Keys", "Tunnel time"] }]);
});

test("a scheduled item appears at the coach's local time", async () => {
  const { submitItem, listVisibleItems, advanceClock } = createClient();
  await submitItem("schedule", { ...ARTICLE, localTime: "2027-03-01T09:00", timeZone: "America/New_York" });
  expect(await listVisibleItems()).toEqual([]);
  advanceClock(2 * millisecondsInHour);
  expect(await listVisibleItems()).toMatchObject([{ publishedAt: "2027-03-01T14:00:00.000Z" }]);
});

test("a scheduled item can go back to being a draft", async () => {
  const { submitItem, getItem } = createClient();
  await submitItem("schedule", { ...ARTICLE, localTime: "2027-04-01T09:00" });
  await submitItem("unschedule", ARTICLE);
  expect(getItem()?.status).toBe("draft");
});

test("a withdrawn item leaves the app and can be published again", async () => {
  const { submitItem, submitForm, listVisibleItems } = createClient();
  await submitItem("publish", ARTICLE);
  await submitForm(`${PATH}/withdraw`);
  expect(await listVisibleItems()).toEqual([]);
  await submitItem("publish", ARTICLE);
  expect(await listVisibleItems()).toHaveLength(1);
});

test("editing an imported video keeps its files and date, and protects it from the next import", async () => {
  const { context, submitItem, getItem } = createClient();
  const { renditions, publishedAt, ...video } = createVideoRecord(await storeTestFile(context, "mp4"), { id: ITEM_ID });
  await saveItem(context, { ...video, renditions, publishedAt });
  await submitItem("save", { type: "article", title: "Renamed" });
  expect(getItem()).toMatchObject({ type: "video", title: "Renamed", renditions, publishedAt, isCoachEdited: true });
});

test("Preview shows the typed text and saves nothing", async () => {
  const { submitItem, getItem } = createClient();
  expect((await submitItem("preview", { ...ARTICLE, body: "## Grips" })).text).toContain("<h2>Grips</h2>");
  expect(getItem()).toBeUndefined();
});

test.each([
  ["title", { title: " " }, "Fill this in."],
  ["formationCodes", { formationCodes: "A 23" }, "23 is not a code"],
  ["tags", { tags: "x".repeat(61) }, "at most 30 tags"],
  ["localTime", { localTime: "2027-03-01T11:59" }, "in the future"],
  ["body", { body: "![Exit](https://example.org/a.png)" }, "is a URL"],
  ["body", { body: "![Exit](exit.jpg)" }, "use Add picture"],
  ["steps.0.caption", { type: "continuity_plan", steps: [{ caption: "" }] }, "Fill this in."],
  ["steps.0.progressPercent", { type: "continuity_plan", steps: [{ progressPercent: "101" }] }, "0 to 100"],
  ["chartRows.0.cells.0", { type: "chart", nextExits: ["A"], chartRows: [{ cells: ["x".repeat(81)] }] }, "at most 80"],
])("refuses a bad %s beside the field, and keeps what was typed", async (field, fields, expectedError) => {
  const { submitItem, getItem } = createClient();
  const { text } = await submitItem("schedule", {
    ...ARTICLE,
    localTime: "2027-04-01T09:00",
    tags: "typed",
    ...fields,
  });
  expect(readFieldError(text, field)).toContain(expectedError);
  expect(text).toContain(field === "tags" ? 'value="Keys"' : ">typed</textarea>");
  expect(getItem()).toBeUndefined();
});

test("warns before overwriting another coach's edit, then allows it", async () => {
  const { context, readVersion, submitItem, getItem } = createClient();
  await saveItem(context, createItemRecord({ id: ITEM_ID }));
  const version = await readVersion();
  await submitItem("save", { ...ARTICLE, title: "Theirs" });
  const { text } = await submitItem("save", { ...ARTICLE, title: "Mine", version });
  expect([text.includes("Someone changed this item"), getItem()?.title]).toEqual([true, "Theirs"]);
  await submitItem("save", { ...ARTICLE, title: "Mine", version: readHiddenField(text, "version") });
  expect(getItem()?.title).toBe("Mine");
});

test("a gallery has its pictures' sizes, and a poster that is none of them", async () => {
  const { submitItem, uploadPicture, getItem } = createClient();
  const mediaKey = await uploadPicture(20);
  await submitItem("save", { type: "pictures", title: "Exit", pictures: [{ mediaKey, caption: "Inside" }] });
  expect(getItem()?.pictures).toEqual([{ mediaKey, caption: "Inside", width: 20, height: 8 }]);
  expect(getItem()?.posterKey).toMatch(new RegExp(`^(?!${mediaKey})`));
});

test("a file that is not a picture is refused", async () => {
  await createClient().sendScriptRequest("post", "/admin/pictures").type("bin").send(Buffer.from("text")).expect(415);
});

test.each([
  ["4way", 1],
  ["8way", 3],
])("a %s plan stores Outside Center's text at slot %i", async (discipline, slotIndex) => {
  const { submitItem, getItem } = createClient();
  const step = { caption: "Inter", formationCode: "21", technique: "vertical", progressPercent: "50" };
  const steps = [{ ...step, slots: { OC: { turn: "360" } } }];
  await submitItem("save", { type: "continuity_plan", title: "Plan", discipline, steps });
  expect(getItem()?.continuityPlan).toEqual({
    steps: [
      { caption: "Inter", pictureKey: null, diagram: { formationCode: "21", technique: "vertical", progress: 0.5 } },
    ],
    slots: [{ slotIndex, rows: [{ grips: "", partner: "", turn: "360", key: "" }] }],
  });
});

test("the largest chart is saved whole", async () => {
  const { submitItem, getItem } = createClient();
  const names = Array.from({ length: 40 }, (_, index) => `Exit ${index}`);
  const cells = names.map((_, row) => names.map((_, column) => (row === column ? "" : `${row}-${column}`)));
  const chartRows = names.map((name, row) => ({ name, cells: cells[row] }));
  await submitItem("save", { type: "chart", title: "Chart", nextExits: names, chartRows });
  expect(getItem()?.chart).toEqual({ enteringExits: names, nextExits: names, cells });
});

test("Fill the grid shows pasted cells and saves nothing", async () => {
  const { submitItem, getItem } = createClient();
  const { text } = await submitItem("pasteChart", { type: "chart", pastedChart: "\tDonut\r\nStar\tRegrip" });
  expect(text).toMatch(/<th>Donut<\/th>.*<th scope="row">Star<\/th><td>Regrip/s);
  expect(getItem()).toBeUndefined();
});

test("pasted text that is no table is refused beside its field, and the grid is kept", async () => {
  const { text } = await createClient().submitItem("pasteChart", {
    type: "chart",
    nextExits: ["Donut"],
    pastedChart: "A",
  });
  expect(readFieldError(text, "pastedChart")).toContain("from a spreadsheet");
  expect(text).toContain(">Donut</textarea>");
});

test("no form creates a video without a recording", async () => {
  expect((await createClient().submitItem("publish", { type: "video", title: "Empty" })).status).toBe(400);
});
