import { z } from "zod";

const PAGE_SIZE = 25;

export const pageNumberSchema = z.coerce.number().int().min(1).catch(1);

export interface Page<Row> {
  rows: Row[];
  rowCount: number;
  pageNumber: number;
  pageCount: number;
}

/** `requestedPage` is the raw query parameter. It is clamped to the pages that exist. */
export function paginate<Row>(rows: Row[], requestedPage: unknown): Page<Row> {
  const pageCount = Math.max(1, Math.ceil(rows.length / PAGE_SIZE));
  const pageNumber = Math.min(pageCount, pageNumberSchema.parse(requestedPage));
  const startIndex = (pageNumber - 1) * PAGE_SIZE;
  return { rows: rows.slice(startIndex, startIndex + PAGE_SIZE), rowCount: rows.length, pageNumber, pageCount };
}
