import { z } from "zod";
import { contentItemSchema } from "../catalogue/schemas";

/** What a new item receives besides the details suggested by its file name. */
export const videoSettingsSchema = contentItemSchema.pick({ discipline: true, section: true, level: true, free: true });

export const uploadRequestSchema = z.object({
  fileName: z.string().min(1).max(255),
  /** With `fileName` and `sizeBytes`, recognises a file whose upload was interrupted. */
  fileModifiedAtMs: z.int(),
  sizeBytes: z.int().min(0),
  settings: videoSettingsSchema,
  /** The video item whose recording this file replaces. */
  replacedItemId: z.string().min(1).optional(),
});

export type VideoSettings = z.infer<typeof videoSettingsSchema>;
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

export interface VideoJob {
  id: string;
  /** Equals `id` unless the job replaces an existing item's video. */
  itemId: string;
  status: "uploading" | "queued" | "processing" | "failed" | "done";
  fileName: string;
  sizeBytes: number;
  receivedBytes: number;
  settings: VideoSettings;
  progressPercent: number;
  attemptCount: number;
  errorMessage: string | null;
  createdAt: string;
}
