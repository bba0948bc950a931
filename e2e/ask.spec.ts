import {
  askQuestion,
  createPhoto,
  fillQuestion,
  getThreadRow,
  listStoredQuestions,
  pickPhoto,
  sendFollowUp,
  storeQuestion,
  submitQuestion,
} from "./support/askSteps";
import { expect, test } from "./support/fixtures";

const DAY_MS = 86_400_000;
const SUBJECT = "Block 21 inter";

test("Acceptance check 11: an offline question is queued, then sent", async ({ page, api, signIn, setNetwork }) => {
  const { accessToken } = await signIn({ path: "/ask" });
  await setNetwork("offline");

  await askQuestion(page, SUBJECT);
  await expect(getThreadRow(page, SUBJECT, "Queued")).toBeVisible();
  await setNetwork("wifi");

  await expect(getThreadRow(page, SUBJECT, "Sent")).toBeVisible();
  expect(await listStoredQuestions(api, accessToken)).toMatchObject([{ subject: SUBJECT }]);
});

test("a queued question goes from Home after a restart, with its photo", async ({ page, api, signIn, setNetwork }) => {
  const { accessToken } = await signIn({ path: "/ask" });
  await setNetwork("offline");
  await askQuestion(page, SUBJECT, { photo: await createPhoto() });
  await expect(getThreadRow(page, SUBJECT, "Queued")).toBeVisible();

  await page.goto("/");
  await setNetwork("wifi");

  await expect.poll(() => listStoredQuestions(api, accessToken)).toMatchObject([{ photoKey: expect.any(String) }]);
  await page.getByRole("tab", { name: "Ask" }).click();
  await getThreadRow(page, SUBJECT, "Sent").click();
  await expect(page.locator('img[alt="Your photo"]')).toHaveJSProperty("naturalWidth", 800);
});

test("a photo over 15 MB is refused as soon as it is picked", async ({ page, signIn }) => {
  await signIn({ path: "/ask/new" });

  await pickPhoto(page, Buffer.concat([await createPhoto(), Buffer.alloc(15 * 1024 * 1024)]));

  await expect(page.getByText("That photo is over 15 MB. Choose a smaller one.")).toBeVisible();
});

test("a question with an unreadable photo is edited and sent without it", async ({ page, api, signIn }) => {
  const { accessToken } = await signIn({ path: "/ask" });
  await askQuestion(page, SUBJECT, { photo: Buffer.from("not a picture") });
  await getThreadRow(page, SUBJECT, "Not sent").click();

  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByRole("button", { name: "Remove photo" }).click();
  await submitQuestion(page);

  await expect(getThreadRow(page, SUBJECT, "Sent")).toBeVisible();
  await expect(getThreadRow(page, SUBJECT, "Not sent")).toBeHidden();
  expect(await listStoredQuestions(api, accessToken)).toMatchObject([{ photoKey: null }]);
});

test("a deleted question is never sent", async ({ page, api, signIn, setNetwork }) => {
  const { accessToken } = await signIn({ path: "/ask" });
  await setNetwork("offline");
  await askQuestion(page, "Deleted");
  await askQuestion(page, SUBJECT);
  await getThreadRow(page, "Deleted", "Queued").click();

  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await page.getByRole("button", { name: "Delete question" }).click();
  await setNetwork("wifi");

  await expect(getThreadRow(page, SUBJECT, "Sent")).toBeVisible();
  expect(await listStoredQuestions(api, accessToken)).toMatchObject([{ subject: SUBJECT }]);
});

test("the day's fifth question is stored once when its reply is lost", async ({ page, api, signIn }) => {
  const { accessToken } = await signIn({ path: "/ask" });
  for (const number of [1, 2, 3, 4]) await storeQuestion(api, accessToken, `Question ${number}`);
  // With the list unreachable, only the retry can tell the app that the question arrived.
  await page.route(`${api.url}/questions`, (route) =>
    route.request().method() === "GET" ? route.abort() : route.fallback(),
  );
  await api.addFault({ method: "POST", pathPrefix: "/questions", kind: "lost_reply" });
  await askQuestion(page, SUBJECT);
  await expect.poll(() => listStoredQuestions(api, accessToken)).toHaveLength(5);
  await expect(getThreadRow(page, SUBJECT, "Queued")).toBeVisible();

  await api.clearFaults();
  await page.reload();

  await expect(getThreadRow(page, SUBJECT, "Sent")).toBeVisible();
  expect(await listStoredQuestions(api, accessToken)).toHaveLength(5);
});

test("a sixth question says when it will go, and goes then", async ({ page, api, signIn }) => {
  await page.clock.install();
  const { accessToken } = await signIn({ path: "/ask" });
  for (const number of [1, 2, 3, 4, 5]) await storeQuestion(api, accessToken, `Question ${number}`);
  await askQuestion(page, SUBJECT);
  await expect(getThreadRow(page, SUBJECT, "Queued")).toContainText(/goes (today|tomorrow) after \d\d:\d\d/);

  await api.setClockOffset(DAY_MS);
  await page.clock.fastForward(DAY_MS);

  await expect(getThreadRow(page, SUBJECT, "Sent")).toBeVisible();
});

test("a coach's answer badges the tab until it is read, even offline", async ({ page, api, signIn, setNetwork }) => {
  const { accessToken, userId } = await signIn();
  const questionId = await storeQuestion(api, accessToken, SUBJECT);
  await api.send("POST", `/questions/${questionId}/replies`, { body: "Stop at the halfway picture." });
  await page.reload();
  await expect(page.getByRole("tab", { name: "Ask, 1 new answer" })).toBeVisible();
  await page.waitForFunction((key) => localStorage.getItem(key), `user/${userId}/cache/replies/${questionId}`);

  await setNetwork("offline");
  await page.goto("/ask");
  await getThreadRow(page, SUBJECT, "Answered").click();
  await expect(page.getByText(/^Coach · /)).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("tab", { name: "Ask" })).toHaveText("Ask");
});

test("a follow-up written offline is sent on reconnect", async ({ page, api, signIn, setNetwork }) => {
  const { accessToken } = await signIn();
  await page.goto(`/ask/${await storeQuestion(api, accessToken, SUBJECT)}`);
  await expect(page.getByRole("heading", { name: SUBJECT })).toBeVisible();
  await setNetwork("offline");
  await sendFollowUp(page, "Is there a drill?");
  await expect(page.getByText("Sends when you're back online.")).toBeVisible();

  await setNetwork("wifi");

  await expect(page.getByText("We'll email you when a coach answers.")).toBeVisible();
  expect(await listStoredQuestions(api, accessToken)).toMatchObject([{ preview: "Is there a drill?" }]);
});

test("a question about a video opens it at the attached time", async ({ page, signIn }) => {
  await signIn({ plan: "four_way", path: "/ask/new?itemId=4way-block-21&videoTimeSec=2" });
  await fillQuestion(page, SUBJECT);
  await submitQuestion(page);
  await page.getByRole("tab", { name: "Ask" }).click();
  await getThreadRow(page, SUBJECT, "Sent").click();

  await page.getByRole("button", { name: /At 0:02.00/ }).click();

  await expect(page).toHaveURL(/\/player\/4way-block-21\?startSec=2$/);
});

test("markup in a question and in its answer shows as text", async ({ page, api, signIn }) => {
  const [subject, body, answer] = ["<b>Bold</b>", "<i>Italic</i> and **stars**", "<h1>Heading</h1> &amp; [link](/x)"];
  const { accessToken } = await signIn({ path: "/ask" });
  await askQuestion(page, subject, { body });
  await expect(getThreadRow(page, subject, "Sent")).toBeVisible();
  const [question] = await listStoredQuestions(api, accessToken);
  await api.send("POST", `/questions/${question?.id}/replies`, { body: answer });

  await page.goto(`/ask/${question?.id}`);

  await expect(page.getByRole("heading", { name: subject, exact: true })).toBeVisible();
  for (const text of [body, answer]) await expect(page.getByText(text, { exact: true })).toBeVisible();
});
