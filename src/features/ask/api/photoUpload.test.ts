// Runs the phone's path: the real file store, React Native's FormData with Expo's patch, and Expo's multipart encoder.
import { createFileStore } from "../../../adapters/createFileStore";
import { File, moveDocumentDirectory, resetFakeDisk } from "../../../testing/fakeExpoFileSystem";
import { MAX_ATTEMPT_COUNT } from "../core/outboxRules";
import {
  createAskPhone,
  launchOutbox,
  PICKED_PHOTO_URI,
  pickPhotoPath,
  QUESTION_MESSAGE,
  waitForIdle,
} from "../testing/createAskPhone";

jest.mock("expo-file-system", () => jest.requireActual("../../../testing/fakeExpoFileSystem"));
jest.mock("expo-file-system/legacy", () => ({}));

const { convertFormDataAsync } = jest.requireActual("expo/src/winter/fetch/convertFormData");
const { installFormDataPatch } = jest.requireActual("expo/src/winter/FormData");
const PhoneFormData = installFormDataPatch(jest.requireActual("react-native/Libraries/Network/FormData").default);

const PHOTO_BYTES = Uint8Array.from({ length: 256 }, (_, index) => 255 - index);

// Like expo-file-system's `File`, the double is not a `Blob`. The encoder reads its `bytes()`, `name` and `type`.
Object.assign(File.prototype, { type: "image/jpeg", bytes: async () => PHOTO_BYTES });

function createUploadPhone() {
  globalThis.FormData = PhoneFormData;
  const disk = resetFakeDisk();
  disk.files.set(PICKED_PHOTO_URI, PHOTO_BYTES.length);
  const phone = createAskPhone({ fileStore: createFileStore() });
  const bodies: Buffer[] = [];
  phone.api.setHandler("POST /questions", async (request) => {
    bodies.push(Buffer.from((await convertFormDataAsync(request.body, "boundary")).body));
    return phone.storeQuestion(request);
  });
  return { phone, disk, bodies };
}

function encodeField(name: string, value: string): string {
  return `--boundary\r\ncontent-disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`;
}

test("the body holds the fields that are set, and the photo's bytes under a filename", async () => {
  const { phone, bodies } = createUploadPhone();
  const { scope, queueMessage } = await launchOutbox(phone);
  const photoPath = await pickPhotoPath(scope);
  const attachment = { itemId: "4way/21", videoTimeSec: 0, discipline: null, formationCode: null };

  const id = await queueMessage({ ...QUESTION_MESSAGE, subject: "Équipe 🪂", photoPath, attachment });

  const fields = { id, subject: "Équipe 🪂", body: QUESTION_MESSAGE.body, itemId: "4way/21", videoTimeSec: "0" };
  const photoHeaders =
    `--boundary\r\ncontent-disposition: form-data; name="photo"; filename="${photoPath.split("/").at(-1)}"\r\n` +
    "content-type: image/jpeg\r\n\r\n";
  const expectedParts = [
    ...Object.entries(fields).map(([name, value]) => Buffer.from(encodeField(name, value))),
    Buffer.from(photoHeaders),
    PHOTO_BYTES,
    Buffer.from("\r\n--boundary--\r\n"),
  ];
  expect(bodies).toEqual([Buffer.concat(expectedParts)]);
});

test("a photo attached offline is sent after an update has moved the documents and emptied the cache", async () => {
  const { phone, disk, bodies } = createUploadPhone();
  phone.setNetwork("offline");
  const { scope, queueMessage } = await launchOutbox(phone);
  await queueMessage({ ...QUESTION_MESSAGE, photoPath: await pickPhotoPath(scope) });

  moveDocumentDirectory("file:///container-2/Documents");
  disk.files.delete(PICKED_PHOTO_URI);
  await launchOutbox(phone);
  phone.setNetwork("wifi");
  await waitForIdle();

  expect(bodies.map((body) => body.includes(Buffer.from(PHOTO_BYTES)))).toEqual([true]);
});

test("a part that the encoder rejects is not retried for ever", async () => {
  const { phone } = createUploadPhone();
  const { scope, queueMessage, listEntries } = await launchOutbox(phone);
  scope.fileStore.openFormPart = async (path) => ({ uri: path }) as unknown as Blob;

  await queueMessage({ ...QUESTION_MESSAGE, photoPath: await pickPhotoPath(scope) });
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(phone.listPosts()).toHaveLength(MAX_ATTEMPT_COUNT);
  expect(listEntries()).toMatchObject([{ failure: "attempts_exhausted" }]);
});
