import type { ServerContext } from "../../composition/ServerContext";
import type { ItemRecord } from "../../features/catalogue/itemRecord";
import { findItemRecord } from "../../features/catalogue/itemStore";
import { findJob, listJobs } from "../../features/uploads/jobQueries";

/** Returns the item if an upload created it and it still waits in the list of uploads. It has its job's id. */
export function findUploadedDraft(context: ServerContext, itemId: string): ItemRecord | undefined {
  const record = findJob(context, itemId)?.status === "done" ? findItemRecord(context, itemId) : undefined;
  return record?.status === "draft" ? record : undefined;
}

/** Returns the id of the uploaded draft that follows `itemId` in the list of uploads. */
export function findNextUploadedDraftId(context: ServerContext, itemId: string): string | undefined {
  const jobIds = listJobs(context).map(({ id }) => id);
  return jobIds.slice(jobIds.indexOf(itemId) + 1).find((jobId) => findUploadedDraft(context, jobId));
}
