import { createErrorResponse } from "../../testing/createFakeApi";
import { createTestVideo } from "../../testing/createTestItem";
import { MAX_ATTEMPT_COUNT } from "./core/applyDownloadEvent";
import { RESERVED_BYTES } from "./core/downloadList";
import { RETRY_DELAY_MS } from "./services/startDownloadWorker";
import { STALL_TIMEOUT_MS } from "./services/transferFile";
import {
  createDownloadPhone,
  DONUT,
  DRAIN_MS,
  PAID_BLOCK,
  STAR,
  startDownloads,
  TRANSFER_MS,
} from "./testing/createDownloadPhone";

const STAR_KEY = "star-standard.mp4";
const advanceTime = (durationMs = DRAIN_MS) => jest.advanceTimersByTimeAsync(durationMs);

describe("a transfer", () => {
  it("saves each video once, in the order it was added", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [DONUT, STAR, DONUT]);
    expect(phone.listStates()).toEqual(["donut done", "star done"]);
    expect(phone.transferredKeys).toEqual(["donut-standard.mp4", STAR_KEY]);
  });

  it("uses the preferred quality", async () => {
    const phone = createDownloadPhone();
    const queue = await phone.startApp();
    await phone.setPreferences({ downloadQuality: "high" });
    await queue.add([STAR]);
    await advanceTime();
    expect(phone.listFileSizes()).toEqual([2_000_000]);
  });

  it("publishes progress without writing to storage or changing the list", async () => {
    const phone = createDownloadPhone();
    const queue = await startDownloads(phone, [STAR], 0);
    const setItem = jest.spyOn(phone.storage, "setItem");
    const downloads = phone.listDownloads();
    await advanceTime(TRANSFER_MS * 0.9);
    expect(queue.transferStore.getState().writtenBytes).toBe(900_000);
    expect(setItem).not.toHaveBeenCalled();
    expect(phone.listDownloads()).toBe(downloads);
  });

  it("saves the video when its poster fails", async () => {
    const video = { ...STAR, posterKey: "poster.jpg" };
    const phone = createDownloadPhone([video]);
    phone.faults.set("poster.jpg", { interruption: "drop" });
    await startDownloads(phone, [video]);
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["star done"], [1_000_000]]);
  });

  it("keeps a file that another item shares when one of them is deleted", async () => {
    const copy = { ...STAR, id: "copy" };
    const phone = createDownloadPhone([STAR, copy]);
    const queue = await startDownloads(phone, [STAR, copy]);
    await queue.remove(phone.listDownloads().slice(0, 1));
    expect(await queue.findLocalUri("copy")).toMatch(/\.mp4$/);
  });
});

describe("a failure", () => {
  it.each([
    ["a socket that drops half-way", { interruption: "drop" }],
    ["a transfer that stalls", { interruption: "stall" }],
    ["an HTML page with status 200", { sizeBytes: 412 }],
    ["a body longer than the catalogue says", { sizeBytes: 9_000_000 }],
    ["a refused URL", { status: 403 }],
  ] as const)("from %s ends as failed with no file", async (_name, fault) => {
    const video = { ...STAR, posterKey: "poster.jpg" };
    const phone = createDownloadPhone([video]);
    phone.faults.set(STAR_KEY, fault);
    await startDownloads(phone, [video]);
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["star failed connection"], []]);
    expect(phone.transferredKeys.filter((key) => key === STAR_KEY)).toHaveLength(MAX_ATTEMPT_COUNT);
  });

  it("can be retried", async () => {
    const phone = createDownloadPhone();
    phone.faults.set(STAR_KEY, { sizeBytes: 412 });
    const queue = await startDownloads(phone, [STAR]);
    phone.faults.clear();
    await queue.retry(phone.listDownloads());
    await advanceTime();
    expect(phone.listStates()).toEqual(["star done"]);
  });

  it("lets the next video go ahead after one stall", async () => {
    const phone = createDownloadPhone();
    phone.faults.set(STAR_KEY, { interruption: "stall" });
    await startDownloads(phone, [STAR, DONUT], STALL_TIMEOUT_MS + RETRY_DELAY_MS + 2 * TRANSFER_MS);
    expect(phone.listStates()).toEqual(["star queued", "donut done"]);
  });

  it("is not retried when the server asks for a subscription", async () => {
    const phone = createDownloadPhone();
    phone.api.setHandler("GET /media/block-standard.mp4", () => createErrorResponse(403, "subscription_required"));
    await startDownloads(phone, [PAID_BLOCK]);
    expect([phone.listStates(), phone.transferredKeys]).toEqual([["block failed subscription"], []]);
  });
});

describe("cancelling", () => {
  it("a stalled transfer leaves no file and starts the next at once", async () => {
    const phone = createDownloadPhone();
    phone.faults.set(STAR_KEY, { interruption: "stall" });
    const queue = await startDownloads(phone, [STAR, DONUT], TRANSFER_MS);
    await queue.remove(phone.listDownloads().slice(0, 1));
    await advanceTime(TRANSFER_MS);
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["donut done"], [1_000_000]]);
  });

  it("and adding again starts from zero", async () => {
    const phone = createDownloadPhone();
    const queue = await startDownloads(phone, [STAR], TRANSFER_MS / 2);
    await queue.remove(phone.listDownloads());
    await queue.add([STAR]);
    await advanceTime();
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["star done"], [1_000_000]]);
  });
});

describe("the network", () => {
  it("dropping during 30 videos needs no tap", async () => {
    const videos = Array.from({ length: 30 }, (_, index) => createTestVideo({ id: `video-${index}` }));
    const phone = createDownloadPhone(videos);
    await startDownloads(phone, videos, 2.2 * TRANSFER_MS);
    for (let dropCount = 0; dropCount < 5; dropCount++) {
      phone.setNetwork("offline");
      await advanceTime(60_000);
      phone.setNetwork("cellular");
      await advanceTime(2 * TRANSFER_MS);
    }
    await advanceTime();
    expect(phone.listStates()).toEqual(videos.map(({ id }) => `${id} done`));
  });

  it("failing a transfer counts no attempt while the server is unreachable", async () => {
    const phone = createDownloadPhone();
    phone.faults.set(STAR_KEY, { interruption: "drop" });
    phone.api.setHandler("GET /health", () => new Promise(() => undefined));
    const queue = await startDownloads(phone, [STAR]);
    expect(phone.listDownloads()).toMatchObject([{ state: "queued", failedAttemptCount: 0 }]);
    expect(queue.transferStore.getState().waitReason).toBe("offline");
  });

  it("changing retries the downloads that failed on the last one", async () => {
    const phone = createDownloadPhone();
    phone.faults.set(STAR_KEY, { interruption: "drop" });
    await startDownloads(phone, [STAR]);
    phone.faults.clear();
    phone.setNetwork("wifi");
    await advanceTime();
    expect(phone.listStates()).toEqual(["star done"]);
  });
});

describe("Wi-Fi only", () => {
  async function leaveWifiDuringTransfer() {
    const phone = createDownloadPhone();
    const queue = await phone.startApp();
    await phone.setPreferences({ isWifiOnly: true });
    await queue.add([STAR]);
    await advanceTime(TRANSFER_MS / 2);
    phone.setNetwork("cellular");
    await advanceTime();
    return phone;
  }

  it("stops a transfer when the phone leaves Wi-Fi", async () => {
    const phone = await leaveWifiDuringTransfer();
    expect([phone.listStates(), phone.listFileSizes(), phone.transferredKeys]).toEqual([
      ["star queued"],
      [],
      [STAR_KEY],
    ]);
  });

  it("resumes on Wi-Fi", async () => {
    const phone = await leaveWifiDuringTransfer();
    phone.setNetwork("wifi");
    await advanceTime();
    expect(phone.listStates()).toEqual(["star done"]);
  });

  it("resumes when it is turned off", async () => {
    const phone = await leaveWifiDuringTransfer();
    await phone.setPreferences({ isWifiOnly: false });
    await advanceTime();
    expect(phone.listStates()).toEqual(["star done"]);
  });

  it("holds through a restart on mobile data", async () => {
    const phone = await leaveWifiDuringTransfer();
    await phone.startApp();
    await advanceTime();
    expect(phone.transferredKeys).toEqual([STAR_KEY]);
  });
});

describe("the space check", () => {
  it("accepts a video that leaves exactly 100 MB", async () => {
    const phone = createDownloadPhone();
    phone.disk.freeBytes = RESERVED_BYTES + 1_000_000;
    await startDownloads(phone, [STAR]);
    expect(phone.listStates()).toEqual(["star done"]);
  });

  it("counts the queue, and names the shortfall", async () => {
    const phone = createDownloadPhone();
    phone.disk.freeBytes = RESERVED_BYTES + 1_999_999;
    const queue = await startDownloads(phone, [STAR], 0);
    await expect(queue.add([DONUT])).rejects.toMatchObject({ name: "NotEnoughStorageError", shortfallBytes: 1 });
    expect(phone.listStates()).toEqual(["star queued"]);
  });

  it("runs again before each transfer", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR, DONUT], TRANSFER_MS / 2);
    phone.disk.freeBytes = RESERVED_BYTES;
    await advanceTime();
    expect(phone.listStates()).toEqual(["star done", "donut failed storage"]);
  });
});
