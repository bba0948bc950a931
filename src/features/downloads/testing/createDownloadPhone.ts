import { createFileStore } from "../../../adapters/createFileStore";
import type { ContentItem, Entitlement, Session } from "../../../api/types";
import type { UserScope } from "../../../composition/createUserScope";
import { createPreferencesStore, type Preferences } from "../../../services/createPreferencesStore";
import { createTestVideo } from "../../../testing/createTestItem";
import { createTestPhone } from "../../../testing/createTestPhone";
import { CHUNK_INTERVAL_MS, resetFakeDisk, type FakeResponse } from "../../../testing/fakeExpoFileSystem";
import { ACTIVE_ENTITLEMENT, serveCatalogue, serveEntitlement } from "../../../testing/serveCatalogue";
import { createDownloadQueue, type DownloadQueue } from "../createDownloadQueue";

jest.mock("expo-file-system", () => jest.requireActual("../../../testing/fakeExpoFileSystem"));
jest.mock("expo-file-system/legacy", () => jest.requireActual("../../../testing/fakeExpoFileSystem"));

export const TRANSFER_MS = 10 * CHUNK_INTERVAL_MS;
/** Long enough for every attempt at a few videos to stall and time out. */
export const DRAIN_MS = 600_000;
const POSTER_BYTES = 9_000;

export const STAR = createTestVideo({ id: "star", title: "M · Star" });
export const DONUT = createTestVideo({ id: "donut", title: "J · Donut" });
export const PAID_BLOCK = createTestVideo({ id: "block", title: "21 · Zig Zag", free: false });
export const NEW_STAR: ContentItem = {
  ...STAR,
  frameCount: 240,
  mediaKeys: ["star-2.mp4"],
  renditions: [{ quality: "standard", mediaKey: "star-2.mp4", sizeBytes: 3_000_000 }],
};

export type DownloadPhone = ReturnType<typeof createDownloadPhone>;

/** A test phone with the real file adapter on the expo-file-system double, and a server that has `items`. */
export function createDownloadPhone(items = [STAR, DONUT, PAID_BLOCK], entitlement: Entitlement = ACTIVE_ENTITLEMENT) {
  const disk = resetFakeDisk();
  const phone = createTestPhone({ fileStore: createFileStore() });
  const sizeByKey = new Map<string, number>();
  /** Changes the answer to the transfers of a media key. */
  const faults = new Map<string, Partial<FakeResponse>>();
  const transferredKeys: string[] = [];
  let scope: UserScope;

  function publishItems(publishedItems: ContentItem[]) {
    serveCatalogue(phone.api, { items: publishedItems });
    for (const { mediaKey, sizeBytes } of publishedItems.flatMap(({ renditions }) => renditions)) {
      sizeByKey.set(mediaKey, sizeBytes);
      phone.api.setHandler(`GET /media/${mediaKey}`, () => ({
        url: `http://127.0.0.1/files/${mediaKey}`,
        expiresAt: "2099-01-01T00:00:00Z",
      }));
    }
  }

  disk.respond = (url) => {
    const key = url.slice(url.lastIndexOf("/") + 1);
    transferredKeys.push(key);
    return { sizeBytes: sizeByKey.get(key) ?? POSTER_BYTES, ...faults.get(key) };
  };
  publishItems(items);
  serveEntitlement(phone.api, entitlement);

  const getQueue = (): DownloadQueue => scope.getService(createDownloadQueue);
  const listDownloads = () => getQueue().store.getState().value;

  return {
    ...phone,
    disk,
    faults,
    transferredKeys,
    publishItems,
    getQueue,
    listDownloads,
    getScope: () => scope,
    /** Such as `["star done", "donut failed storage"]`. */
    listStates: () => listDownloads().map(({ itemId, state, failure }) => [itemId, state, failure].join(" ").trim()),
    listFileSizes: () => [...disk.files.values()],
    setPreferences: (changes: Partial<Preferences>) =>
      scope.getService(createPreferencesStore).update((preferences) => ({ ...preferences, ...changes })),
    /** Launches or restarts the app with its queue. */
    startApp: async (session?: Session) => {
      scope = await phone.launchSignedIn(session);
      const queue = getQueue();
      await jest.advanceTimersByTimeAsync(0);
      return queue;
    },
  };
}

/** Launches the app on `phone` and queues `items`, then lets `durationMs` pass. */
export async function startDownloads(
  phone: DownloadPhone,
  items: ContentItem[],
  durationMs = DRAIN_MS,
): Promise<DownloadQueue> {
  const queue = await phone.startApp();
  await queue.add(items);
  await jest.advanceTimersByTimeAsync(durationMs);
  return queue;
}
