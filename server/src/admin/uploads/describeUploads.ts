import type { ServerContext } from "../../composition/ServerContext";
import type { ItemRecord } from "../../features/catalogue/itemRecord";
import { findItemRecord } from "../../features/catalogue/itemStore";
import { VIDEO_EXTENSIONS } from "../../features/transcoding/transcodeVideo";
import { listJobs } from "../../features/uploads/jobQueries";
import type { VideoJob } from "../../features/uploads/schemas";
import { findUploadedDraft } from "./uploadedDrafts";

type ListedJob = VideoJob & { item: ItemRecord | undefined; isReplacement: boolean; isPublishable: boolean };

export interface UploadsDescription {
  jobs: ListedJob[];
  replacedItemId: string | undefined;
  acceptedExtensions: string[];
}

/** What the uploader shows: every job, or with `replacedItemId` only the replacements of that item's video. */
export function describeUploads(context: ServerContext, replacedItemId?: string): UploadsDescription {
  const jobs = listJobs(context)
    .filter(({ id, itemId }) => replacedItemId === undefined || (itemId === replacedItemId && itemId !== id))
    .map((job) => {
      const item = findItemRecord(context, job.itemId);
      const isReplacement = job.itemId !== job.id;
      return { ...job, item, isReplacement, isPublishable: findUploadedDraft(context, job.id) !== undefined };
    })
    // A video that was published or scheduled from its own page needs nothing more here.
    .filter(({ status, isReplacement, isPublishable }) => status !== "done" || isReplacement || isPublishable);
  return { jobs, replacedItemId, acceptedExtensions: VIDEO_EXTENSIONS };
}
