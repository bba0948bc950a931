import { appendFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import {
  createPhoneVideo,
  createPictureFile,
  expect,
  pressAndConfirm,
  pressButton,
  PROCESSING_TIMEOUT,
  sendQuestion,
  test,
} from "./console/fixtures";

function getJobRow(page: Page, text: string) {
  return page.getByRole("listitem").filter({ hasText: text });
}

test("what a coach publishes, answers and posts reaches the app, and a withdrawn video leaves it", async ({
  page,
  coachPage,
  api,
  signIn,
}, testInfo) => {
  test.slow();
  const title = "Sunset dive A-13-K";
  const { accessToken, email } = await signIn();
  await sendQuestion(api, accessToken, { subject: "Who keys the donut?", body: "We all key it at once." });

  await test.step("the coach uploads and publishes a phone video", async () => {
    await coachPage.getByRole("link", { name: "Uploads" }).click();
    await coachPage.getByLabel("Open to").selectOption("Everyone");
    await coachPage
      .getByLabel("Choose videos")
      .setInputFiles(await createPhoneVideo(testInfo.outputPath(`${title}.MOV`)));
    await expect(getJobRow(coachPage, title)).toContainText("Codes A 13 K", PROCESSING_TIMEOUT);
    await pressButton(getJobRow(coachPage, title), "Publish");
    await expect(coachPage.getByRole("status")).toContainText("Published");
  });

  await test.step("the coach answers the question and posts an event", async () => {
    await coachPage.getByRole("link", { name: "Inbox" }).click();
    await coachPage.getByRole("link", { name: "Who keys the donut?" }).click();
    await coachPage.getByLabel("Your reply").fill("Inside Center, alone.");
    await pressButton(coachPage, "Send reply");
    await coachPage.getByRole("link", { name: "Events" }).click();
    await coachPage.getByRole("link", { name: "Add event" }).click();
    await coachPage.getByLabel("Title").fill("Winter scrambles");
    await coachPage.getByLabel("First day").fill(`${new Date().getFullYear() + 1}-12-05`);
    await coachPage.getByLabel("Location").fill("The tunnel");
    await pressButton(coachPage, "Publish");
    await expect(coachPage.getByRole("link", { name: "Winter scrambles" })).toBeVisible();
  });

  await test.step("the app shows all three", async () => {
    await page.goto("/ask");
    await page.getByRole("button", { name: /Who keys the donut/ }).click();
    await expect(page.getByText("Inside Center, alone.").last()).toBeVisible();
    expect(await api.listEmails(email)).toMatchObject([{ text: expect.stringContaining("Inside Center, alone.") }]);
    await page.goto("/calendar");
    await expect(page.getByText("Winter scrambles")).toBeVisible();
    await page.goto("/");
    await page.getByRole("button", { name: title }).click();
    await pressButton(page, "Play");
    await expect.poll(() => page.locator("video").evaluate((video: HTMLVideoElement) => video.videoHeight)).toBe(640);
  });

  await test.step("the coach withdraws the video, and it leaves the app", async () => {
    await coachPage.getByRole("link", { name: "Library" }).click();
    await coachPage.getByRole("link", { name: title }).click();
    await pressAndConfirm(coachPage, "Withdraw");
    await expect(coachPage.getByRole("status")).toContainText("Withdrawn");
    await page.goto(`/item/${coachPage.url().match(/items\/([\w-]+)/)?.[1]}`);
    await expect(page.getByText("This is no longer here")).toBeVisible();
    await page.goto("/");
    await expect(page.getByText("New in the library")).toBeVisible();
    await expect(page.getByText(title)).toBeHidden();
  });
});

test("an upload of several chunks survives a lost reply, and a bad file does not stop the batch", async ({
  coachPage,
  api,
}, testInfo) => {
  const largePath = await createPhoneVideo(testInfo.outputPath("Block 6.MOV"));
  // An MP4 box of length 0 runs to the end of the file, and players skip one named "free".
  await appendFile(largePath, Buffer.concat([Buffer.from("\0\0\0\0free"), Buffer.alloc(20 * 1024 * 1024)]));
  await appendFile(testInfo.outputPath("notes.txt"), "text");
  await appendFile(testInfo.outputPath("Damaged.mp4"), "text");
  await api.addFault({ method: "PUT", pathPrefix: "/admin/uploads", kind: "lost_reply", count: 2 });

  await coachPage.goto("/admin/uploads");
  const paths = [largePath, testInfo.outputPath("notes.txt"), testInfo.outputPath("Damaged.mp4")];
  await coachPage.getByLabel("Choose videos").setInputFiles(paths);

  await expect(getJobRow(coachPage, "Block 6")).toContainText("Ready", PROCESSING_TIMEOUT);
  await expect(getJobRow(coachPage, "notes.txt")).toContainText("Not uploaded: the file must be a video");
  await expect(getJobRow(coachPage, "Damaged.mp4")).toContainText("Could not be processed: the file is damaged");
  await pressButton(getJobRow(coachPage, "Damaged.mp4"), "Dismiss");
  await pressButton(coachPage.getByRole("dialog"), "Dismiss");
  await expect(getJobRow(coachPage, "Damaged.mp4")).toBeHidden();
  await expect(getJobRow(coachPage, "notes.txt")).toBeVisible();
});

test("a coach replaces a video from its page", async ({ coachPage }, testInfo) => {
  await coachPage.goto("/admin/library/items/4way-random-j");
  await coachPage.getByLabel("Replace the video").setInputFiles(await createPhoneVideo(testInfo.outputPath("new.MOV")));
  await coachPage.getByRole("link", { name: "Show" }).click(PROCESSING_TIMEOUT);
  await expect(coachPage.getByText("59.94 frames a second")).toBeVisible();
});

test("a coach builds a gallery, and the refused form keeps its pictures", async ({ coachPage }) => {
  await coachPage.goto("/admin/library/new/pictures");
  await coachPage
    .getByLabel("Add pictures")
    .setInputFiles([await createPictureFile("red"), await createPictureFile("blue")]);
  await coachPage.getByLabel("Caption 2").fill("From outside");
  await pressButton(coachPage, "Move picture 2 up");
  await expect(coachPage.getByLabel("Caption 1")).toHaveValue("From outside");
  await pressButton(coachPage, "Save draft");
  await expect(coachPage.getByLabel("Title")).toBeFocused();
  await coachPage.getByLabel("Title").fill("Door positions");
  await pressButton(coachPage, "Save draft");
  await expect(coachPage.getByRole("status").first()).toHaveText("Saved.");
  await expect(coachPage.getByRole("region", { name: "Preview" }).locator("img")).toHaveCount(2);
});

test("a coach writes an article with a picture, and schedules it in their own time zone", async ({ coachPage }) => {
  const year = new Date().getFullYear() + 1;
  await coachPage.goto("/admin/library/new/article");
  await coachPage.getByLabel("Title").fill("Fall rate");
  await coachPage.getByLabel("Text", { exact: true }).fill("Stay <b>on level</b>.");
  await coachPage.getByLabel("Add picture").setInputFiles(await createPictureFile("green"));
  const preview = coachPage.getByRole("region", { name: "Preview" });
  await expect(preview.getByText("Stay <b>on level</b>.")).toBeVisible();
  await expect(preview.getByRole("img", { name: "Caption" })).toBeVisible();
  for (const text of ["First preview", "Second preview"]) {
    await coachPage.getByLabel("Text", { exact: true }).fill(text);
    await pressButton(coachPage, "Preview");
    await expect(preview.getByText(text)).toBeInViewport();
  }
  await coachPage.getByLabel("Publish later").fill(`${year}-07-01T09:00`);
  await pressButton(coachPage, "Schedule");
  await expect(coachPage.getByText(`Appears in the app on 1 Jul ${year}, 09:00 (Europe/Berlin).`)).toBeVisible();
});

test("saving each type unchanged leaves what athletes receive as it was", async ({ coachPage, api }) => {
  const { accessToken } = await api.send("POST", "/sessions", { email: "paid@example.com", plan: "four_way" });
  const itemIds = ["4way-block-21", "4way-exit-mock-up", "4way-block-6-plan", "8way-block-10-plan", "4way-exit-chart"];
  const listItems = async () => {
    const response = await fetch(`${api.url}/catalogue`, { headers: { Authorization: `Bearer ${accessToken}` } });
    const { items } = await response.json();
    return itemIds.map((itemId) => items.find(({ id }: { id: string }) => id === itemId));
  };
  const expected = await listItems();
  for (const itemId of itemIds) {
    await coachPage.goto(`/admin/library/items/${itemId}`);
    await pressButton(coachPage, "Save changes");
    await expect(coachPage.getByRole("status").first()).toHaveText("Saved.");
  }
  expect(await listItems()).toEqual(expected);
});

test("a plan shows the slots of the chosen discipline without losing text", async ({ coachPage }) => {
  await coachPage.goto("/admin/library/new/continuity_plan");
  await coachPage.getByLabel("Tail: Turn").fill("360 left");
  await expect(coachPage.getByLabel("Outside Front: Turn")).toBeHidden();
  await coachPage.getByLabel("Discipline").selectOption("8-way");
  await pressButton(coachPage, "Add step");
  await expect(coachPage.getByRole("region", { name: "Step 2" }).getByLabel("Outside Front: Turn")).toBeVisible();
  await expect(coachPage.getByRole("region", { name: "Step 1" }).getByLabel("Tail: Turn")).toHaveValue("360 left");
});

test("leaving a form with typed text asks first", async ({ coachPage }) => {
  await coachPage.goto("/admin/news/new");
  await coachPage.getByLabel("Title").click();
  await coachPage.keyboard.type("Unsaved");
  const dialogTypes: string[] = [];
  coachPage.on("dialog", (dialog) => (dialogTypes.push(dialog.type()), dialog.dismiss()));
  await coachPage.getByRole("link", { name: "Events" }).click({ noWaitAfter: true });
  await expect.poll(() => dialogTypes).toEqual(["beforeunload"]);
  await expect(coachPage.getByLabel("Title")).toHaveValue("Unsaved");
});
