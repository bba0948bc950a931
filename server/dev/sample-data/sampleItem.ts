import type { ServerContext } from "../../src/composition/ServerContext";
import type { ItemRecord } from "../../src/features/catalogue/itemRecord";

type Description = Pick<
  ItemRecord,
  "id" | "type" | "title" | "discipline" | "section" | "level" | "free" | "tags" | "formationCodes"
>;

export interface SampleItem extends Description {
  /** How many days before the seeding the item was published. */
  ageDays: number;
  /** Stores the item's files and returns its type-specific fields. Runs only for an item that is not seeded yet. */
  createContent: (context: ServerContext) => Partial<ItemRecord> | Promise<Partial<ItemRecord>>;
}
