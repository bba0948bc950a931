import { Router } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { findItemRecord } from "../../features/catalogue/itemStore";
import { paginate } from "../pages/paginate";
import { renderPage } from "../pages/renderPage";
import { getItemState, itemFiltersSchema, searchItemIds } from "./searchItems";

export function createLibraryRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/admin/library", ({ query }, response) => {
    const filters = itemFiltersSchema.parse(query);
    const page = paginate(searchItemIds(context, filters), query.page);
    const items = page.rows
      .flatMap((itemId) => findItemRecord(context, itemId) ?? [])
      .map((record) => ({ ...record, state: getItemState(record, context.getCurrentTime()) }));
    renderPage(response, "library/list", { page, items, values: filters });
  });

  router.get("/admin/library/new", (_request, response) => renderPage(response, "library/chooseType"));

  return router;
}
