import type { Page } from "@playwright/test";
import { savePostedDraw } from "./draw/drawSteps";
import { listSavedFiles, PAID_VIDEO_ID, saveDownload } from "./support/downloadsPage";
import { expect, test } from "./support/fixtures";
import { confirmAccountDeletion } from "./support/paywallPage";

const DRAW_TITLE = "Spring league";
const getSignInButton = (page: Page) => page.getByRole("button", { name: "Sign in with email" });

async function saveDisplayName(page: Page, name: string) {
  await page.getByRole("button", { name: /^Display name/ }).click();
  await page.getByRole("textbox", { name: "Display name" }).fill(name);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: `Display name, ${name}` })).toBeVisible();
}

/** Saves a download, a draw, a setting and a name, and ends on Account. */
async function createUserData(page: Page) {
  await saveDownload(page, PAID_VIDEO_ID);
  await page.goto("/draws/paste");
  await savePostedDraw(page, `${DRAW_TITLE}\nA 13 K 5`);
  await page.goto("/account");
  await page.getByRole("switch", { name: "Download on Wi-Fi only" }).first().click();
  await saveDisplayName(page, "Sam");
}

/** The storage entries and files whose name or value holds one of `texts`. */
async function listTraces(page: Page, ...texts: string[]) {
  const entries = await page.evaluate(() => Object.entries(localStorage).map((entry) => entry.join(" ")));
  const traces = [...entries, ...(await listSavedFiles(page))].filter((entry) =>
    texts.some((text) => entry.includes(text)),
  );
  return traces.map((trace) => trace.slice(0, 120));
}

test("a second user sees none of the first user's data, and the first gets it back", async ({ page, signIn }) => {
  const { email } = await signIn({ plan: "four_way" });
  await createUserData(page);
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(getSignInButton(page)).toBeVisible();

  await signIn({ path: "/account" });
  await expect(page.getByText("Free account")).toBeVisible();
  await expect(page.getByRole("button", { name: "Display name, Not set" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Downloads, No videos yet" })).toBeVisible();
  await expect(page.getByRole("switch", { name: "Download on Wi-Fi only" }).first()).not.toBeChecked();
  await page.goto("/draws");
  await expect(page.getByText("No saved draws")).toBeVisible();

  await signIn({ email, path: "/draws" });
  await expect(page.getByRole("button", { name: `${DRAW_TITLE}, 4-way` })).toBeVisible();
});

test("Delete account leaves no key or file of the user on the phone", async ({ page, signIn, api }) => {
  const { userId, email } = await signIn({ plan: "four_way" });
  await createUserData(page);
  expect(await listSavedFiles(page)).not.toEqual([]);

  await confirmAccountDeletion(page);

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await expect(getSignInButton(page)).toBeVisible();
  expect(await listTraces(page, userId, email, DRAW_TITLE)).toEqual([]);
  expect(await (await page.request.get(`${api.url}/account-deletions/${userId}`)).json()).toEqual({ isDeleted: true });
});

test("offline, Delete account is refused and deletes nothing", async ({ page, signIn, setNetwork }) => {
  await signIn({ plan: "four_way" });
  await saveDownload(page, PAID_VIDEO_ID);
  await page.goto("/account");
  await setNetwork("offline");

  await confirmAccountDeletion(page);
  await expect(page.getByText("Deleting needs a connection")).toBeVisible();

  await setNetwork("wifi");
  await page.reload();
  await expect(page.getByRole("button", { name: /^Downloads, 1 video/ })).toBeVisible();
});

test("a deletion whose reply was lost is finished at the next launch", async ({ page, signIn, api }) => {
  const { userId } = await signIn({ plan: "four_way" });
  await saveDownload(page, PAID_VIDEO_ID);
  await page.goto("/account");
  await api.addFault({ method: "DELETE", pathPrefix: "/me", kind: "lost_reply" });
  await confirmAccountDeletion(page);
  await expect(page.getByText("Deleting needs a connection")).toBeVisible();

  await page.reload();

  await expect(getSignInButton(page)).toBeVisible();
  await expect.poll(() => listTraces(page, userId)).toEqual([]);
});
