import {
  CHUNK_INTERVAL_MS,
  moveDocumentDirectory,
  resetFakeDisk,
  type FakeResponse,
} from "../testing/fakeExpoFileSystem";
import { createFileStore } from "./createFileStore";

jest.mock("expo-file-system", () => jest.requireActual("../testing/fakeExpoFileSystem"));
jest.mock("expo-file-system/legacy", () => jest.requireActual("../testing/fakeExpoFileSystem"));

const PATH = "users/user-1/downloads/a.mp4";
const fileStore = createFileStore();

function startDownload(response: FakeResponse, controller = new AbortController()) {
  const disk = resetFakeDisk();
  disk.respond = () => response;
  const onProgress = jest.fn();
  const outcome = fileStore.downloadFile("http://127.0.0.1/a", PATH, { signal: controller.signal, onProgress }).then(
    () => "resolved",
    () => "rejected",
  );
  return { disk, controller, onProgress, outcome };
}

async function saveFile() {
  const download = startDownload({ sizeBytes: 500 });
  await jest.advanceTimersByTimeAsync(10 * CHUNK_INTERVAL_MS);
  return download;
}

it("downloads into a directory that does not exist yet", async () => {
  const { outcome } = await saveFile();
  expect([await outcome, await fileStore.getSizeBytes(PATH)]).toEqual(["resolved", 500]);
});

it("reports the bytes written so far", async () => {
  const { onProgress } = await saveFile();
  expect(onProgress.mock.calls.slice(0, 2)).toEqual([[50], [100]]);
});

it("rejects a refused download and saves no file", async () => {
  const { outcome } = startDownload({ status: 403, sizeBytes: 20 });
  expect([await outcome, await fileStore.getSizeBytes(PATH)]).toEqual(["rejected", null]);
});

it("rejects on abort, even if the native task never settles", async () => {
  const { controller, outcome } = startDownload({ sizeBytes: 500 });
  await jest.advanceTimersByTimeAsync(CHUNK_INTERVAL_MS);
  controller.abort();
  expect(await outcome).toBe("rejected");
});

it("creates no directory for a download that was aborted before it began", async () => {
  const controller = new AbortController();
  controller.abort();
  const { disk, outcome } = startDownload({ sizeBytes: 500 }, controller);
  expect([await outcome, disk.directories.size]).toEqual(["rejected", 0]);
});

it("moves a file over an existing one", async () => {
  await saveFile();
  await fileStore.copyFile(await fileStore.getUri(PATH), "users/user-1/b.mp4");
  await fileStore.moveFile(PATH, "users/user-1/b.mp4");
  expect([await fileStore.getSizeBytes(PATH), await fileStore.getSizeBytes("users/user-1/b.mp4")]).toEqual([null, 500]);
});

it("lists files but not directories", async () => {
  await saveFile();
  expect(await fileStore.listFileNames("users/user-1/downloads")).toEqual(["a.mp4"]);
  expect(await fileStore.listFileNames("users/user-1")).toEqual([]);
});

it("treats an absent file or directory as empty", async () => {
  resetFakeDisk();
  await fileStore.deleteFile(PATH);
  await fileStore.deleteDirectory("users/user-1");
  expect(await fileStore.listFileNames("users/user-1")).toEqual([]);
});

it("deletes a directory with everything below it", async () => {
  const { disk } = await saveFile();
  await fileStore.deleteDirectory("users/user-1");
  expect(disk.files.size).toBe(0);
});

it("finds a file after the documents directory has moved", async () => {
  await saveFile();
  moveDocumentDirectory("file:///container-2/Documents");
  expect(await fileStore.getUri(PATH)).toBe(`file:///container-2/Documents/${PATH}`);
  expect(await fileStore.getSizeBytes(PATH)).toBe(500);
});
