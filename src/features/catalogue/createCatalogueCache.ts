import type { UserStorage } from "../../services/storage/createUserStorage";
import { hasSameRecords, joinCatalogue, PART_NAMES, splitCatalogue, type PartRecords } from "./core/catalogueParts";
import type { Catalogue, SyncedCatalogue } from "./core/mergeCatalogue";

interface StoredPart {
  /** The cursor of the sync that wrote this part. */
  cursor: string;
  records: PartRecords;
}

/** Written after the parts. It vouches for them only while each one has the cursor listed here. */
interface Manifest {
  cursor: string;
  partCursors: (string | undefined)[];
}

export interface CatalogueCache {
  /** Returns whatever is readable, with no cursor if any part is missing, unreadable or from an interrupted write. */
  read: () => Promise<Catalogue>;
  /** Writes the parts that differ from the stored ones. Calls must not overlap. */
  write: (catalogue: SyncedCatalogue) => Promise<void>;
}

export function createCatalogueCache(storage: Pick<UserStorage, "readCache" | "writeCache">): CatalogueCache {
  const storedParts = new Map<string, StoredPart>();

  const getPartCursors = (): Manifest["partCursors"] => PART_NAMES.map((name) => storedParts.get(name)?.cursor);

  function matchesStoredParts(manifest: Manifest | undefined): manifest is Manifest {
    return getPartCursors().every((cursor, index) => cursor !== undefined && cursor === manifest?.partCursors[index]);
  }

  async function readPart(name: string): Promise<void> {
    const part = await storage.readCache<StoredPart>(`catalogue/${name}`);
    if (part) storedParts.set(name, part);
  }

  return {
    read: async () => {
      const [manifest] = await Promise.all([storage.readCache<Manifest>("catalogue"), ...PART_NAMES.map(readPart)]);
      return {
        ...joinCatalogue((name) => storedParts.get(name)?.records),
        cursor: matchesStoredParts(manifest) ? manifest.cursor : undefined,
      };
    },

    write: async (catalogue) => {
      const { cursor } = catalogue;
      const manifest = await storage.readCache<Manifest>("catalogue");
      if (matchesStoredParts(manifest) && manifest.cursor === cursor) return;
      // The cache is evicted as a whole when storage is full, so without the manifest no part can be counted on.
      if (!manifest) storedParts.clear();

      for (const [name, records] of splitCatalogue(catalogue)) {
        const storedPart = storedParts.get(name);
        if (storedPart && hasSameRecords(storedPart.records, records)) continue;
        if (!(await storage.writeCache(`catalogue/${name}`, { cursor, records } satisfies StoredPart))) return;
        storedParts.set(name, { cursor, records });
      }
      await storage.writeCache("catalogue", { cursor, partCursors: getPartCursors() } satisfies Manifest);
    },
  };
}
