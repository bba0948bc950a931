import { createErrorResponse } from "../../testing/createFakeApi";
import { createTestSession } from "../../testing/createTestPhone";
import { moveDocumentDirectory } from "../../testing/fakeExpoFileSystem";
import { ACTIVE_ENTITLEMENT, FREE_ENTITLEMENT, serveEntitlement } from "../../testing/serveCatalogue";
import {
  createDownloadPhone,
  DONUT,
  DRAIN_MS,
  NEW_STAR,
  PAID_BLOCK,
  STAR,
  startDownloads,
  TRANSFER_MS,
  type DownloadPhone,
} from "./testing/createDownloadPhone";

const INDEX_KEY = "user/user-1/data/downloads";
const advanceTime = (durationMs = DRAIN_MS) => jest.advanceTimersByTimeAsync(durationMs);

function addFile(phone: DownloadPhone, path: string, sizeBytes: number) {
  phone.disk.files.set(`${phone.disk.documentUri}/users/user-1/${path}`, sizeBytes);
}

function evictCache(phone: DownloadPhone) {
  [...phone.storage.values.keys()]
    .filter((key) => key.includes("/cache/"))
    .forEach((key) => phone.storage.values.delete(key));
}

describe("after a kill at 40%", () => {
  async function killDuringTransfer() {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR, DONUT], TRANSFER_MS * 0.4);
    phone.getScope().dispose();
    // A killed process deletes nothing.
    addFile(phone, "downloads/killed.part", 400_000);
    return phone;
  }

  it("the queue continues and the partial file is gone", async () => {
    const phone = await killDuringTransfer();
    await phone.startApp();
    await advanceTime();
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([
      ["star done", "donut done"],
      [1_000_000, 1_000_000],
    ]);
  });

  it("the interrupted download can be deleted", async () => {
    const phone = await killDuringTransfer();
    const queue = await phone.startApp();
    await queue.remove(phone.listDownloads().slice(0, 1));
    await advanceTime();
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["donut done"], [1_000_000]]);
  });
});

describe("at launch", () => {
  it.each([
    ["missing", (phone: DownloadPhone) => phone.disk.files.clear()],
    ["truncated", (phone: DownloadPhone) => addFile(phone, `downloads/${phone.listDownloads()[0]?.localPath}`, 10)],
  ])("a download whose file is %s fails", async (_name, damageFile) => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR]);
    damageFile(phone);
    await phone.startApp();
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["star failed missing_file"], []]);
  });

  it("orphans are deleted, but not the user's other files", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR]);
    addFile(phone, "questions/photo.jpg", 77);
    phone.storage.values.delete(INDEX_KEY);
    await phone.startApp();
    expect(phone.listFileSizes()).toEqual([77]);
  });

  it("nothing is deleted or overwritten when the index is unreadable", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR]);
    phone.storage.values.set(INDEX_KEY, "{");
    const queue = await phone.startApp();
    await expect(queue.add([DONUT])).rejects.toMatchObject({ name: "StorageError" });
    await advanceTime();
    expect([phone.listFileSizes(), phone.storage.values.get(INDEX_KEY)]).toEqual([[1_000_000], "{"]);
  });

  it("a file that was saved but not recorded is not downloaded again", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR], TRANSFER_MS / 2);
    phone.storage.capacityBytes = 0;
    await advanceTime();
    phone.storage.capacityBytes = Infinity;
    await phone.startApp();
    expect([phone.listStates(), phone.transferredKeys.length]).toEqual([["star done"], 1]);
  });

  it("a download survives a new documents directory and an empty cache", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR]);
    moveDocumentDirectory("file:///container-2/Documents");
    evictCache(phone);
    phone.setNetwork("offline");
    const queue = await phone.startApp();
    expect(await queue.findLocalUri("star")).toMatch(/^file:\/\/\/container-2\/.*\.mp4$/);
    expect(phone.listDownloads()).toMatchObject([{ publication: "current" }]);
  });
});

describe("sign-out", () => {
  it("stops the transfer and keeps the queue", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR, DONUT], TRANSFER_MS / 2);
    await phone.getScope().sessionManager.signOut();
    await advanceTime();
    expect([phone.listStates(), phone.listFileSizes(), phone.transferredKeys.length]).toEqual([
      ["star queued", "donut queued"],
      [],
      1,
    ]);
  });

  it("hides the downloads from the next user, and keeps their files", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR]);
    await phone.startApp(createTestSession("user-2"));
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([[], [1_000_000]]);
  });
});

it("holds a paid video while the subscription is inactive, and resumes after renewal", async () => {
  const phone = createDownloadPhone(undefined, FREE_ENTITLEMENT);
  await startDownloads(phone, [PAID_BLOCK, STAR]);
  expect(phone.listStates()).toEqual(["block queued", "star done"]);
  serveEntitlement(phone.api, ACTIVE_ENTITLEMENT);
  phone.setNetwork("wifi");
  await advanceTime();
  expect(phone.listStates()).toEqual(["block done", "star done"]);
});

it("queues a video that the server refused again after renewal", async () => {
  const phone = createDownloadPhone();
  const queue = await phone.startApp();
  serveEntitlement(phone.api, FREE_ENTITLEMENT);
  phone.api.setHandler("GET /media/block-standard.mp4", () => createErrorResponse(403, "subscription_required"));
  await queue.add([PAID_BLOCK]);
  await advanceTime();
  expect(phone.listStates()).toEqual(["block failed subscription"]);

  serveEntitlement(phone.api, ACTIVE_ENTITLEMENT);
  phone.publishItems([PAID_BLOCK]);
  phone.enterForeground();
  await advanceTime();

  expect(phone.listStates()).toEqual(["block done"]);
});

it("keeps a saved file when the preferred quality is published later", async () => {
  const standardOnly = { ...STAR, renditions: STAR.renditions.slice(0, 1) };
  const phone = createDownloadPhone([standardOnly]);
  const queue = await phone.startApp();
  await phone.setPreferences({ downloadQuality: "high" });
  await queue.add([standardOnly]);
  await advanceTime();

  phone.publishItems([STAR]);
  await phone.startApp();

  expect(await phone.getQueue().findLocalUri("star")).toMatch(/\.mp4$/);
});

describe("a replaced video", () => {
  async function replaceSavedVideo() {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR]);
    phone.publishItems([NEW_STAR]);
    await phone.startApp();
    return phone;
  }

  it("keeps its saved file and that file's frame count", async () => {
    const phone = await replaceSavedVideo();
    expect(phone.listDownloads()).toMatchObject([
      { state: "done", publication: "replaced", video: { frameCount: 180 } },
    ]);
  });

  it("gives way to the new version once that is saved", async () => {
    const phone = await replaceSavedVideo();
    await startDownloads(phone, [NEW_STAR]);
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["star done"], [3_000_000]]);
  });

  it("stays when the new version fails", async () => {
    const phone = await replaceSavedVideo();
    phone.faults.set("star-2.mp4", { interruption: "drop" });
    await startDownloads(phone, [NEW_STAR]);
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["star done", "star failed connection"], [1_000_000]]);
  });

  it("whose old file answered 404 downloads once a sync brings the new version", async () => {
    const phone = createDownloadPhone();
    phone.api.setHandler("GET /media/star-standard.mp4", () => createErrorResponse(404, "not_found"));
    await startDownloads(phone, [STAR]);
    phone.publishItems([NEW_STAR]);
    await phone.startApp();
    await advanceTime();
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["star done"], [3_000_000]]);
  });

  it("that was only queued downloads as the new version", async () => {
    const phone = createDownloadPhone();
    const queue = await phone.startApp();
    phone.publishItems([NEW_STAR]);
    phone.api.setHandler("GET /media/star-standard.mp4", () => createErrorResponse(404, "not_found"));
    await queue.add([STAR]);
    await advanceTime();
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["star done"], [3_000_000]]);
  });
});

describe("a withdrawn video", () => {
  it("keeps its file, which is current again when the video returns", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR]);
    phone.publishItems([]);
    await phone.startApp();
    expect(phone.listDownloads()).toMatchObject([{ state: "done", publication: "withdrawn" }]);
    phone.publishItems([STAR]);
    await phone.startApp();
    expect(phone.listDownloads()).toMatchObject([{ state: "done", publication: "current" }]);
  });

  it("fails if it was still queued", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR], 0);
    phone.publishItems([]);
    await phone.startApp();
    await advanceTime();
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["star failed unavailable"], []]);
  });

  it("that was still queued downloads when it is published again", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR], 0);
    phone.publishItems([]);
    await phone.startApp();
    phone.publishItems([STAR]);
    await phone.startApp();
    await advanceTime();
    expect(phone.listStates()).toEqual(["star done"]);
  });
});
