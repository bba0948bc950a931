import fc from "fast-check";
import { expect, test } from "vitest";
import { saveItem } from "../features/catalogue/itemStore";
import { createItemRecord, createVideoRecord, storeTestFile } from "../testing/contentFixtures";
import { createAskClient } from "../testing/createAskClient";
import { createCoachHeaders } from "../testing/createConsoleClient";
import { createTestServer } from "../testing/createTestServer";
import { applyFieldChanges, fieldChangesArbitrary, type Field } from "../testing/inputArbitraries";
import { listenOnLoopback } from "../testing/listenOnLoopback";

const PAGE_PATHS = [
  ...["/admin/inbox", "/admin/inbox/{questionId}", "/admin/members", "/admin/members/{userId}"],
  ...["/admin/news/new", "/admin/events/new", "/admin/library"],
  ...["article", "pictures", "continuity_plan", "chart"].map((type) => `/admin/library/new/${type}`),
  ...["article", "video"].map((itemId) => `/admin/library/items/${itemId}`),
];

/** Fills the fields that a page leaves blank. */
const VALID_VALUE_BY_NAME: Record<string, string> = {
  localTime: "2028-01-01T12:00",
  timeZone: "America/Phoenix",
  startDate: "2028-01-01",
  endDate: "2028-01-02",
  formationCodes: "A 21",
  url: "https://example.com",
};

interface Form {
  method: string;
  path: string;
  fields: Field<string>[];
}

function readAttribute(tag: string, name: string): string | undefined {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
}

function readField(tag: string): Field<string> {
  const name = readAttribute(tag, "name")!;
  return [name, readAttribute(tag, "value") || (VALID_VALUE_BY_NAME[name] ?? "A")];
}

/** Returns each form once for every button that can submit it. A list submits its first option that has a value. */
function readForms(html: string, pagePath: string): Form[] {
  return (html.match(/<form[^]*?<\/form>/g) ?? []).flatMap((form) => {
    const formTag = form.slice(0, form.indexOf(">"));
    const method = readAttribute(formTag, "method")?.toUpperCase() ?? "GET";
    const path = readAttribute(formTag, "action") ?? pagePath;
    const fieldTags = form.match(/<(input|textarea)[^>]*\sname="[^>]*>|<select[^]*?value="[^"]+"/g) ?? [];
    const fields = Object.entries(Object.fromEntries(fieldTags.map(readField)));
    const buttons = (form.match(/<button[^>]*\sname="[^>]*>/g) ?? []).map(readField);
    return [fields, ...buttons.map((button) => [...fields, button])].map((sent) => ({ method, path, fields: sent }));
  });
}

test.each(PAGE_PATHS)("the forms of %s answer bad input with no 500", async (pathTemplate) => {
  const server = createTestServer();
  const { context } = server;
  await saveItem(context, createItemRecord());
  await saveItem(context, createVideoRecord(await storeTestFile(context, "mp4")));
  const question = await (await createAskClient(server)).createQuestion();
  const pagePath = pathTemplate.replace("{questionId}", question.id).replace("{userId}", question.userId);
  const origin = await listenOnLoopback(server.app);
  const headers = createCoachHeaders(context);
  const fetchForms = async () =>
    readForms(await (await fetch(origin + pagePath, { headers })).text(), pagePath).filter(
      ({ path }) => path !== "/admin/sign-out",
    );
  expect(await fetchForms()).not.toEqual([]);

  const property = fc.asyncProperty(fc.noBias(fc.nat(1_000)), fieldChangesArbitrary, async (formIndex, changes) => {
    // Each save changes the item's version, so the page is read again as a browser would.
    const forms = await fetchForms();
    const { method, path, fields } = forms[formIndex % forms.length] ?? { method: "GET", path: pagePath, fields: [] };
    const values = new URLSearchParams(applyFieldChanges(fields, changes));
    const response = await (method === "GET"
      ? fetch(`${origin}${path}?${values}`, { headers })
      : fetch(origin + path, { method, headers, body: values }));
    await response.text();
    expect(response.status, `${method} ${path} ${values}`).toBeLessThan(500);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
