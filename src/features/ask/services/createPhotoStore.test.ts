import { createAskPhone, launchOutbox, pickPhotoPath, QUESTION_MESSAGE } from "../testing/createAskPhone";
import { createPhotoStore, MAX_PHOTO_SIZE_BYTES } from "./createPhotoStore";
import { removeEntries } from "./removeEntries";
import { EMPTY_DRAFT, saveDraft } from "./saveDraft";

async function launchOffline() {
  const phone = createAskPhone();
  phone.setNetwork("offline");
  return { phone, ...(await launchOutbox(phone)), listPaths: () => [...phone.fileStore.files.keys()] };
}

test.each([
  [MAX_PHOTO_SIZE_BYTES, "picked", 1],
  [MAX_PHOTO_SIZE_BYTES + 1, "too_large", 0],
])("a photo of %i bytes is %s and leaves %i files", async (sizeBytes, status, fileCount) => {
  const { phone, scope, listPaths } = await launchOffline();
  phone.fileStore.copyFile = async (_uri, path) => void phone.fileStore.files.set(path, sizeBytes);

  expect(await scope.getService(createPhotoStore).pickPhoto()).toMatchObject({ status });
  expect(listPaths()).toHaveLength(fileCount);
});

test("a launch deletes only the photos that no draft and no queued question holds", async () => {
  const { phone, scope, queueMessage, listPaths } = await launchOffline();
  const [draftPath, queuedPath] = [await pickPhotoPath(scope), await pickPhotoPath(scope)];
  await pickPhotoPath(scope);
  await saveDraft(scope, "new", { ...EMPTY_DRAFT, photoPath: draftPath });
  await queueMessage({ ...QUESTION_MESSAGE, photoPath: queuedPath });

  await launchOutbox(phone);

  expect(listPaths()).toEqual([draftPath, queuedPath]);
});

test("a launch that cannot read the outbox deletes no photo", async () => {
  const { phone, scope, queueMessage, listPaths } = await launchOffline();
  await queueMessage({ ...QUESTION_MESSAGE, photoPath: await pickPhotoPath(scope) });
  phone.storage.values.set("user/user-1/data/questionOutbox", "{");

  await launchOutbox(phone);

  expect(listPaths()).toHaveLength(1);
});

test("removing a photo from a draft deletes its file", async () => {
  const { scope, listPaths } = await launchOffline();
  await saveDraft(scope, "new", { ...EMPTY_DRAFT, photoPath: await pickPhotoPath(scope) });

  await saveDraft(scope, "new", EMPTY_DRAFT);

  expect(listPaths()).toEqual([]);
});

test("deleting a queued question deletes its photo", async () => {
  const { scope, queueMessage, listPaths } = await launchOffline();
  const id = await queueMessage({ ...QUESTION_MESSAGE, photoPath: await pickPhotoPath(scope) });

  await removeEntries(scope, [id]);

  expect(listPaths()).toEqual([]);
});

test("an edit that keeps the photo keeps its file", async () => {
  const { scope, queueMessage, listPaths } = await launchOffline();
  const message = { ...QUESTION_MESSAGE, photoPath: await pickPhotoPath(scope) };

  await queueMessage({ ...message, subject: "Edited" }, await queueMessage(message));

  expect(listPaths()).toEqual([message.photoPath]);
});
