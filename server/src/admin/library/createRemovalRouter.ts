import { Router } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { deleteItem } from "../../features/catalogue/deleteItem";
import { findItemRecord, withdrawItem } from "../../features/catalogue/itemStore";
import { dismissItemJobs } from "../../features/uploads/jobActions";
import { redirectWithNotice } from "../pages/renderPage";
import { findNextReviewPath, getItemPath } from "./itemPaths";

export function createRemovalRouter(context: ServerContext): Router {
  const router = Router();

  router.post("/admin/library/items/:itemId/withdraw", ({ params: { itemId } }, response) => {
    withdrawItem(context, itemId);
    redirectWithNotice(response, getItemPath(itemId), "withdrawn");
  });

  router.post("/admin/library/items/:itemId/delete", async ({ params: { itemId } }, response) => {
    if (findItemRecord(context, itemId)?.status === "published") {
      return redirectWithNotice(response, getItemPath(itemId), "not-deleted");
    }
    const nextPath = findNextReviewPath(context, itemId) ?? "/admin/library";
    await deleteItem(context, itemId);
    await dismissItemJobs(context, itemId);
    redirectWithNotice(response, nextPath, "deleted");
  });

  return router;
}
