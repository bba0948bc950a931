import {
  askQuestion,
  createPhoto,
  fillQuestion,
  getThreadRow,
  pickPhoto,
  sendFollowUp,
  storeQuestion,
  submitQuestion,
} from "../support/askSteps";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

const SUBJECT = "Late on the close of 21";

test("loading, failed and empty", async ({ page, api, signIn }) => {
  await api.addFault({ pathPrefix: "/questions", kind: "hang" });
  await signIn({ path: "/ask" });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "ask-loading");
  await expect(page.getByText("Couldn't load your questions")).toBeVisible();
  await captureScreen(page, "ask-error");
  await api.clearFaults();
  await page.reload();
  await expect(page.getByText("Stuck on something?")).toBeVisible();
  await captureScreen(page, "ask-empty");
});

test("compose", async ({ page, signIn }) => {
  await signIn({ plan: "four_way", path: "/ask/new?itemId=4way-block-21&videoTimeSec=3.47" });
  await submitQuestion(page);
  await captureScreen(page, "ask-compose-invalid");
  await fillQuestion(page, SUBJECT);
  await pickPhoto(page, await createPhoto());
  await expect(page.getByRole("button", { name: "Remove photo" })).toBeVisible();
  await captureScreen(page, "ask-compose");
  await page.getByRole("button", { name: "Discard draft" }).click();
  await captureScreen(page, "ask-discard-draft");
  await page.getByRole("button", { name: "Keep writing" }).click();

  await page.goto("/ask");
  await expect(page.getByText("Continue your draft")).toBeVisible();
  await captureScreen(page, "ask-draft");
  await page.getByText("Continue your draft").click();
  await submitQuestion(page);
  await getThreadRow(page, SUBJECT, "Sent").click();
  await expect(page.locator('img[alt="Your photo"]')).toBeVisible();
  await captureScreen(page, "ask-thread-sent");
});

test("threads", async ({ page, api, signIn, setNetwork }) => {
  const { userId } = await signIn();
  await api.send("POST", `/users/${userId}/sample-threads`);
  await page.goto("/ask");
  await expect(page.getByText("Answered")).toBeVisible();
  await captureScreen(page, "ask");

  await page.getByText("Remembering longer sequences").click();
  await captureScreen(page, "ask-thread-closed");
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByText("Answered").click();
  await captureScreen(page, "ask-thread");
  await setNetwork("offline");
  await sendFollowUp(page, "That worked in the tunnel. Thank you!");
  await captureScreen(page, "ask-follow-up-queued");
  await page.goto("/account");
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByText("1 message to the coaches")).toBeVisible();
  await captureScreen(page, "sign-out-unsent");
});

test("an answer that is not on the phone", async ({ page, api, signIn }) => {
  const { userId } = await signIn();
  await api.send("POST", `/users/${userId}/sample-threads`);
  await api.addFault({ pathPrefix: "/questions/", kind: "hang" });
  await page.goto("/ask");
  await page.getByText("Answered").click();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "ask-thread-loading");
  await expect(page.getByText("The latest reply isn't on this phone yet")).toBeVisible();
  await captureScreen(page, "ask-thread-error");
});

test("unsent questions", async ({ page, api, signIn }) => {
  const { accessToken } = await signIn({ path: "/ask" });
  await askQuestion(page, "Grip on the Donut", { photo: Buffer.from("not a picture") });
  await expect(page.getByText("Not sent")).toBeVisible();
  for (const number of [1, 2, 3, 4, 5]) await storeQuestion(api, accessToken, `Round ${number} debrief`);
  await askQuestion(page, SUBJECT);
  await expect(page.getByText(/This one goes/)).toBeVisible();
  await captureScreen(page, "ask-unsent");

  await page.getByText("Not sent").click();
  await captureScreen(page, "ask-thread-failed");
});

test("refused photos", async ({ page, signIn }) => {
  await signIn({ path: "/ask/new" });
  await pickPhoto(page, Buffer.concat([await createPhoto(), Buffer.alloc(16 * 1024 * 1024)]));
  await page.getByText("That photo is over 15 MB").scrollIntoViewIfNeeded();
  await captureScreen(page, "ask-photo-too-large");

  // A browser has no photo permission, so its file input fails with the error code of the phone's picker.
  await page.evaluate(() => {
    HTMLInputElement.prototype.dispatchEvent = () => {
      throw Object.assign(new Error("Permission denied"), { code: "ERR_USER_REJECTED_PERMISSIONS" });
    };
  });
  await page.getByRole("button", { name: "Add a photo" }).click();
  await page.getByText("OnLevel can't open your photos").scrollIntoViewIfNeeded();
  await captureScreen(page, "ask-photo-denied");
});
