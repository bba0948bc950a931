import { appendFile } from "node:fs/promises";
import { getJobRow } from "./console/coachSteps";
import {
  createPhoneVideo,
  createPictureFile,
  expect,
  PROCESSING_TIMEOUT,
  sendQuestion,
  test,
} from "./console/fixtures";
import { pressButton } from "./support/buttons";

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

test("leaving a reply still asks first after its confirmation was cancelled", async ({ coachPage, api }) => {
  const { accessToken } = await api.send("POST", "/sessions", { email: "guarded@example.com" });
  const questionId = await sendQuestion(api, accessToken, { subject: "Fall rate", body: "How much lead?" });
  await coachPage.goto(`/admin/inbox/${questionId}`);
  await coachPage.getByLabel("Your reply").fill("Unsent");
  await pressButton(coachPage, "Send and close");
  await pressButton(coachPage, "Go back");
  const dialogTypes: string[] = [];
  coachPage.on("dialog", (dialog) => (dialogTypes.push(dialog.type()), dialog.dismiss()));
  await coachPage.getByRole("link", { name: "Events" }).click({ noWaitAfter: true });
  await expect.poll(() => dialogTypes).toEqual(["beforeunload"]);
});

test("one video's progress leaves the focus in another video's row", async ({ coachPage }) => {
  let progressPercent = 5;
  await coachPage.route("**/admin/uploads/jobs?*", (route) =>
    route.fulfill({
      body: `<ul><li data-job-id="a"><a href="#">Review</a></li><li data-job-id="b">${progressPercent}% done</li></ul>`,
    }),
  );
  await coachPage.goto("/admin/uploads");
  await expect(coachPage.getByText("5% done")).toBeVisible();
  await coachPage.getByRole("link", { name: "Review" }).focus();
  progressPercent = 10;
  await expect(coachPage.getByText("10% done")).toBeVisible();
  await expect(coachPage.getByRole("link", { name: "Review" })).toBeFocused();
});
