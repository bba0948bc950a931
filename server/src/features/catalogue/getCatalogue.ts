import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { getDivePool } from "../formations/divePoolStore";
import { formatCursor, getCurrentCursor, parseCursor, type Cursor } from "./cursor";
import { findRevisionNumber } from "./revisions";
import type { CatalogueResponse, ContentItem } from "./schemas";

interface CatalogueRequest {
  since: string | undefined;
  isEntitled: boolean;
}

type KnownCursor = Cursor & { revisionNumber: number };
type CatalogueContent = Omit<CatalogueResponse, "cursor">;

const IS_VISIBLE_SQL = "status = 'published' AND published_at <= @publishedUntil";

const VISIBLE_ITEMS_SQL = `
  SELECT item_json AS itemJson FROM content_items WHERE ${IS_VISIBLE_SQL} ORDER BY published_at DESC`;

const CHANGED_ITEMS_SQL = `
  SELECT id, iif(${IS_VISIBLE_SQL}, item_json, NULL) AS itemJson FROM content_items
  WHERE revision_number > @revisionNumber
     OR (${IS_VISIBLE_SQL} AND (published_at > @previousPublishedUntil OR (@hasEntitlementChanged AND NOT is_free)))`;

function parseItem(itemJson: string, isEntitled: boolean): ContentItem {
  const item = JSON.parse(itemJson) as ContentItem;
  if (item.free || isEntitled) return item;
  return { ...item, body: null, pictures: null, continuityPlan: null, chart: null };
}

/** Returns undefined for a cursor that is malformed, from another database's history, or ahead of the clock. */
function findKnownCursor(context: ServerContext, since: string | undefined): KnownCursor | undefined {
  const cursor = parseCursor(since ?? "");
  if (!cursor || cursor.publishedUntilMs > context.getCurrentTime().getTime()) return undefined;
  const revisionNumber = findRevisionNumber(context, cursor.revisionId);
  return revisionNumber === undefined ? undefined : { ...cursor, revisionNumber };
}

function readEverything(context: ServerContext, current: Cursor): CatalogueContent {
  const rows = getStatement<{ itemJson: string }>(context.database, VISIBLE_ITEMS_SQL).all({
    publishedUntil: new Date(current.publishedUntilMs).toISOString(),
  });
  const items = rows.map(({ itemJson }) => parseItem(itemJson, current.isEntitled));
  return { items, ...getDivePool(context), deletedItemIds: [], isComplete: true };
}

function readChanges(context: ServerContext, previous: KnownCursor, current: Cursor): CatalogueContent {
  const rows = getStatement<{ id: string; itemJson: string | null }>(context.database, CHANGED_ITEMS_SQL).all({
    revisionNumber: previous.revisionNumber,
    previousPublishedUntil: new Date(previous.publishedUntilMs).toISOString(),
    publishedUntil: new Date(current.publishedUntilMs).toISOString(),
    hasEntitlementChanged: Number(previous.isEntitled !== current.isEntitled),
  });
  return {
    items: rows.flatMap(({ itemJson }) => (itemJson === null ? [] : parseItem(itemJson, current.isEntitled))),
    ...getDivePool(context, previous.revisionNumber),
    deletedItemIds: rows.filter(({ itemJson }) => itemJson === null).map(({ id }) => id),
    isComplete: false,
  };
}

/** Returns what changed after the `since` cursor, or everything if that cursor cannot be continued. */
export function getCatalogue(context: ServerContext, { since, isEntitled }: CatalogueRequest): CatalogueResponse {
  if (since !== undefined && since === formatCursor(getCurrentCursor(context, isEntitled))) {
    return { items: [], formations: [], classes: [], deletedItemIds: [], isComplete: false, cursor: since };
  }

  // One snapshot, so that the cursor matches the rows while an import writes from another process.
  const readSnapshot = context.database.transaction(() => {
    const current = getCurrentCursor(context, isEntitled);
    const previous = findKnownCursor(context, since);
    const content = previous ? readChanges(context, previous, current) : readEverything(context, current);
    return { ...content, cursor: formatCursor(current) };
  });
  return readSnapshot();
}
