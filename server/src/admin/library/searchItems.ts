import { z } from "zod";
import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import type { ItemRecord } from "../../features/catalogue/itemRecord";
import { contentItemSchema } from "../../features/catalogue/schemas";
import { formationCodeSchema } from "../../features/formations/schemas";

const itemStateSchema = z.enum(["draft", "scheduled", "published", "withdrawn"]);

export const itemFiltersSchema = z.object({
  query: z.string().trim().max(200).catch(""),
  type: contentItemSchema.shape.type.or(z.literal("")).catch(""),
  discipline: contentItemSchema.shape.discipline.or(z.literal("")).catch(""),
  section: contentItemSchema.shape.section.or(z.literal("")).catch(""),
  state: itemStateSchema.or(z.literal("")).catch(""),
});

export type ItemState = z.infer<typeof itemStateSchema>;
export type ItemFilters = z.infer<typeof itemFiltersSchema>;

type SearchRow = Pick<ItemRecord, "id" | "status" | "publishedAt"> & { searchFieldsJson: string };
type SearchFields = [title: string, tags: string[], formationCodes: string[]];

const SEARCH_SQL = `
  SELECT id, status, published_at AS publishedAt,
    iif(@query = '', NULL, json_extract(item_json, '$.title', '$.tags', '$.formationCodes')) AS searchFieldsJson
  FROM content_items
  WHERE NOT is_deleted
    AND (@type = '' OR item_json ->> 'type' = @type)
    AND (@discipline = '' OR item_json ->> 'discipline' = @discipline)
    AND (@section = '' OR item_json ->> 'section' = @section)
  ORDER BY revision_number DESC`;

export function getItemState(item: Pick<ItemRecord, "status" | "publishedAt">, currentTime: Date): ItemState {
  return item.status === "published" && Date.parse(item.publishedAt) > currentTime.getTime()
    ? "scheduled"
    : item.status;
}

function normalizeText(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").toUpperCase();
}

/** Every word must match. A word that is a formation code matches only whole, so that `1` does not find block 13. */
function createMatcher(query: string): (fields: SearchFields) => boolean {
  const words = normalizeText(query).split(/\s+/);
  const codes = words.filter((word) => formationCodeSchema.safeParse(word).success);
  return (fields) => {
    const text = normalizeText(fields.flat().join(" "));
    return words.every((word) => (codes.includes(word) ? text.split(/[^\p{L}\d]+/u) : text).includes(word));
  };
}

/** Returns the ids of the matching items in any state, most recently changed first. */
export function searchItemIds(context: ServerContext, { state, ...filters }: ItemFilters): string[] {
  const currentTime = context.getCurrentTime();
  const matchesQuery = createMatcher(filters.query);
  return getStatement<SearchRow>(context.database, SEARCH_SQL)
    .all(filters)
    .filter((row) => state === "" || getItemState(row, currentTime) === state)
    .filter((row) => filters.query === "" || matchesQuery(JSON.parse(row.searchFieldsJson)))
    .map(({ id }) => id);
}
