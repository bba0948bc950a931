import { createTestVideo } from "../../testing/createTestItem";
import { applyDownloadEvents } from "./core/downloadList";
import { getDownloadErrorMessage } from "./core/downloadLabels";
import { createDownloadPhone, STAR, startDownloads, type DownloadPhone } from "./testing/createDownloadPhone";

function createVideos(videoCount: number, idPrefix = "video") {
  return Array.from({ length: videoCount }, (_, index) => createTestVideo({ id: `${idPrefix}-${index}` }));
}

/** Adds ever smaller batches until the index refuses a single video. */
async function fillIndex(phone: DownloadPhone) {
  for (let batchSize = 4096; batchSize >= 1; batchSize /= 2) {
    await phone
      .getQueue()
      .add(createVideos(batchSize, `batch-${batchSize}`))
      .catch(() => undefined);
  }
}

describe("a batch that would overfill the index", () => {
  it("is refused with a message that says what to do", async () => {
    const queue = await createDownloadPhone().startApp();
    const message = await queue.add(createVideos(5_000)).catch(getDownloadErrorMessage);
    expect(message).toBe("That's more videos than Downloads can hold. Delete some, or choose fewer.");
  });

  it("leaves the saved videos as they were", async () => {
    const phone = createDownloadPhone();
    const queue = await startDownloads(phone, [STAR]);
    await expect(queue.add(createVideos(5_000))).rejects.toThrow();
    await phone.startApp();
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["star done"], [1_000_000]]);
  });
});

it("a full index has room to record every video as saved", async () => {
  const phone = createDownloadPhone();
  phone.setNetwork("offline");
  await phone.startApp();
  await fillIndex(phone);

  const downloadedAt = "2027-03-01T12:00:00.000Z";
  const saved = applyDownloadEvents(phone.listDownloads(), () => ({ type: "verified", downloadedAt }));

  expect(saved.length).toBeGreaterThan(2_500);
  await expect(phone.getScope().storage.writeData("downloads", saved)).resolves.toBeUndefined();
});
