import {
  expectNotice,
  fillFields,
  getJobRow,
  openLink,
  openTab,
  pressAndConfirm,
  readItemId,
} from "../console/coachSteps";
import {
  createPhoneVideo,
  createPictureFile,
  expect,
  PROCESSING_TIMEOUT,
  sendQuestion,
  test,
} from "../console/fixtures";
import { pressButton } from "../support/buttons";

test("a coach's monthly publishing reaches an athlete's app", async ({ page, coachPage, api, signIn }, testInfo) => {
  test.slow();
  const { accessToken, email } = await signIn();
  await sendQuestion(api, accessToken, { subject: "Who keys the donut?", body: "We all key it at once." });
  await sendQuestion(api, accessToken, { subject: "When is the camp?", body: "We need to book flights." });

  const videoId = await test.step("uploads three clips, labels one, deletes one and publishes the rest", async () => {
    const fileNames = ["IMG_0011.MOV", "IMG_0012.MOV", "Sunset dive A-13-K.MOV"];
    const paths = await Promise.all(fileNames.map((name) => createPhoneVideo(testInfo.outputPath(name))));
    await openTab(coachPage, "Uploads");
    await coachPage.getByLabel("Choose videos").setInputFiles(paths);
    await expect(getJobRow(coachPage, "Sunset dive")).toContainText("Ready", PROCESSING_TIMEOUT);

    await getJobRow(coachPage, "IMG 0011").getByRole("link", { name: "Review" }).click();
    await fillFields(coachPage, { Title: "Vertical 21", "Formation codes": "21" });
    const itemId = readItemId(coachPage);
    await pressButton(coachPage, "Publish now");
    await expect(coachPage.getByLabel("Title")).toHaveValue("IMG 0012");
    await pressAndConfirm(coachPage, "Delete");
    await expect(coachPage.getByLabel("Formation codes")).toHaveValue("A 13 K");
    await pressButton(coachPage, "Publish now");
    await expect(coachPage.getByRole("heading", { name: "Uploads" })).toBeVisible();
    return itemId;
  });

  const galleryId = await test.step("adds an exit gallery", async () => {
    await openTab(coachPage, "Library");
    await openLink(coachPage, "New item");
    await openLink(coachPage, "A gallery with captions");
    await coachPage.getByLabel("Add pictures").setInputFiles(await createPictureFile("red"));
    await fillFields(coachPage, { "Caption 1": "Left foot on the edge", Title: "Star exit" });
    await pressButton(coachPage, "Publish now");
    await expectNotice(coachPage, "Published");
    await expect(coachPage.getByLabel("Section")).toHaveValue("exits");
    return readItemId(coachPage);
  });

  const chartId = await test.step("adds an exit chart", async () => {
    await openTab(coachPage, "Library");
    await openLink(coachPage, "New item");
    await openLink(coachPage, "Exit chart");
    await coachPage.getByText("Paste from a spreadsheet").click();
    await fillFields(coachPage, { Title: "Star transitions", "Copied cells": "\tJ\tP\nM\tRegrip on the hill\tDirect" });
    await pressButton(coachPage, "Fill the grid");
    await expect(coachPage.getByLabel("Row 1, column 2")).toHaveValue("Direct");
    await pressButton(coachPage, "Publish now");
    await expectNotice(coachPage, "Published");
    return readItemId(coachPage);
  });

  await test.step("posts news and an event", async () => {
    await openTab(coachPage, "News");
    await openLink(coachPage, "Write news");
    await fillFields(coachPage, { Title: "New dives are up", Text: "Two from the last camp." });
    await pressButton(coachPage, "Publish");
    await openTab(coachPage, "Events");
    await openLink(coachPage, "Add event");
    const firstDay = `${new Date().getFullYear() + 1}-12-05`;
    await fillFields(coachPage, { Title: "Winter scrambles", "First day": firstDay, Location: "The tunnel" });
    await pressButton(coachPage, "Publish");
    await expectNotice(coachPage, "Published");
  });

  await test.step("answers one question, and answers and closes the other", async () => {
    await openTab(coachPage, "Inbox");
    await openLink(coachPage, "Who keys the donut?");
    await fillFields(coachPage, { "Your reply": "Inside Center, alone." });
    await pressButton(coachPage, "Send reply");
    await openLink(coachPage, "When is the camp?");
    await fillFields(coachPage, { "Your reply": "It is in the calendar now." });
    await pressAndConfirm(coachPage, "Send and close");
    await expectNotice(coachPage, "thread closed");
  });

  await test.step("grants the athlete a plan", async () => {
    await openTab(coachPage, "Members");
    await openLink(coachPage, email);
    await pressButton(coachPage, "Grant plan");
    await expectNotice(coachPage, "Plan granted");
  });

  await test.step("the athlete finds the news, the event and both answers", async () => {
    await page.goto("/calendar");
    await expect(page.getByText("Winter scrambles")).toBeVisible();
    await page.goto("/ask");
    await expect(page.getByRole("button", { name: /When is the camp/ })).toContainText("Closed");
    await page.getByRole("button", { name: /Who keys the donut/ }).click();
    await expect(page.getByText("Inside Center, alone.").last()).toBeVisible();
    expect(await api.listEmails(email)).toHaveLength(2);
    await page.goto("/");
    await expect(page.getByText("New dives are up")).toBeVisible();
  });

  await test.step("the athlete's plan opens the videos, the gallery and the chart", async () => {
    await expect(page.getByText("Sunset dive A-13-K")).toBeVisible();
    await page.getByRole("button", { name: "Vertical 21" }).click();
    await pressButton(page, "Play");
    await expect.poll(() => page.locator("video").evaluate((video: HTMLVideoElement) => video.videoHeight)).toBe(640);
    await page.goto(`/item/${galleryId}`);
    await expect(page.getByText("Left foot on the edge")).toBeVisible();
    await page.goto(`/item/${chartId}`);
    await expect(page.getByText("Regrip on the hill")).toBeVisible();
  });

  await test.step("a video that the coach withdraws and deletes leaves the app", async () => {
    await openTab(coachPage, "Library");
    await openLink(coachPage, "Vertical 21");
    await pressAndConfirm(coachPage, "Withdraw");
    await pressAndConfirm(coachPage, "Delete");
    await expectNotice(coachPage, "Deleted");
    await page.goto(`/item/${videoId}`);
    await expect(page.getByText("This is no longer here")).toBeVisible();
  });
});
