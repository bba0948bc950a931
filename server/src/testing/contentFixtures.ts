import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { ServerContext } from "../composition/ServerContext";
import { EMPTY_ITEM_CONTENT, type ItemRecord } from "../features/catalogue/itemRecord";
import type { DivePool } from "../features/formations/schemas";
import { storeMediaFile } from "../features/media/mediaFiles";
import { withTemporaryDirectory } from "../features/media/temporaryDirectories";

/** A free, published article unless `overrides` says otherwise. */
export function createItemRecord(overrides: Partial<ItemRecord> = {}): ItemRecord {
  return {
    ...EMPTY_ITEM_CONTENT,
    id: "article",
    type: "article",
    title: "The four slots",
    discipline: "4way",
    section: "basics",
    level: "all",
    free: true,
    tags: [],
    formationCodes: [],
    body: "Point, Outside Center, Inside Center and Tail.",
    status: "published",
    publishedAt: "2027-01-01T00:00:00.000Z",
    sourceFingerprints: {},
    isCoachEdited: false,
    ...overrides,
  };
}

export function createVideoRecord(mediaKey: string, overrides: Partial<ItemRecord> = {}): ItemRecord {
  const renditions = [{ quality: "standard" as const, mediaKey, sizeBytes: 10 }];
  return createItemRecord({ id: "video", type: "video", body: null, renditions, ...overrides });
}

export function createDivePool(edition: string): DivePool {
  const openClass = { id: "open", name: "Open", edition, minPoints: 5, formationCodes: ["A", "1"] };
  return { formations: [], classes: [{ ...openClass, discipline: "4way" }] };
}

/** Stores `content` as a media file and returns its key. */
export function storeTestFile(
  context: ServerContext,
  extension: string,
  content: string | Buffer = "0123456789",
): Promise<string> {
  return withTemporaryDirectory(context, async (directory) => {
    await writeFile(join(directory, "file"), content);
    return (await storeMediaFile(context, join(directory, "file"), extension)).mediaKey;
  });
}
