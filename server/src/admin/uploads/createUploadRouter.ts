import express, { Router, type Response } from "express";
import { z } from "zod";
import type { ServerContext } from "../../composition/ServerContext";
import { saveItem } from "../../features/catalogue/itemStore";
import { dismissJob, retryJob } from "../../features/uploads/jobActions";
import { deleteJob, findJob } from "../../features/uploads/jobQueries";
import { receiveChunk } from "../../features/uploads/receiveChunk";
import { uploadRequestSchema, type VideoJob } from "../../features/uploads/schemas";
import { startUpload } from "../../features/uploads/startUpload";
import { parseInput } from "../../http/parseInput";
import { getItemPath } from "../library/itemPaths";
import { redirectWithNotice, renderPage } from "../pages/renderPage";
import { describeUploads } from "./describeUploads";
import { findUploadedDraft } from "./uploadedDrafts";

const DEFAULT_SETTINGS = { discipline: "4way", section: "training", level: "all", access: "subscribers" };
const byteCountSchema = z.string().regex(/^\d+$/, "must be a whole number of bytes").transform(Number);
const publishFormSchema = z.object({ jobIds: z.array(z.string()).min(1) });

function sendUploadState(response: Response, { id, receivedBytes }: VideoJob): void {
  response.json({ id, receivedBytes });
}

/** A replacement is followed on its item's page. */
function getJobPagePath(job: VideoJob | undefined): string {
  return job && job.itemId !== job.id ? getItemPath(job.itemId) : "/admin/uploads";
}

/** Returns false if the draft has left the list of uploads, for example because another coach has dismissed it. */
async function publishUploadedDraft(context: ServerContext, jobId: string): Promise<boolean> {
  const record = findUploadedDraft(context, jobId);
  if (!record) return false;
  await saveItem(context, { ...record, status: "published", publishedAt: context.getCurrentTime().toISOString() });
  deleteJob(context, jobId);
  return true;
}

export function createUploadRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/admin/uploads", (_request, response) => {
    renderPage(response, "uploads", { uploads: describeUploads(context), values: DEFAULT_SETTINGS });
  });

  router.get("/admin/uploads/jobs", ({ query }, response) => {
    const replacedItemId = z.string().min(1).safeParse(query.itemId).data;
    renderPage(response, "partials/jobs", { uploads: describeUploads(context, replacedItemId) });
  });

  router.post("/admin/uploads", express.json({ limit: "4kb" }), async ({ body }, response) => {
    sendUploadState(response, await startUpload(context, parseInput(uploadRequestSchema, body, "body")));
  });

  router.put("/admin/uploads/:jobId", async (request, response) => {
    const job = await receiveChunk(context, {
      jobId: request.params.jobId,
      offsetBytes: parseInput(byteCountSchema, request.query.offset, "offset"),
      sizeBytes: parseInput(byteCountSchema, request.get("Content-Length"), "Content-Length"),
      stream: request,
    });
    sendUploadState(response, job);
  });

  router.post("/admin/uploads/publish", async ({ body }, response) => {
    const results: boolean[] = [];
    for (const jobId of parseInput(publishFormSchema, body, "body").jobIds) {
      results.push(await publishUploadedDraft(context, jobId));
    }
    redirectWithNotice(response, "/admin/uploads", results.every(Boolean) ? "published" : "not-all-published");
  });

  router.post("/admin/uploads/:jobId/retry", ({ params: { jobId } }, response) => {
    retryJob(context, jobId);
    response.redirect(303, getJobPagePath(findJob(context, jobId)));
  });

  router.post("/admin/uploads/:jobId/dismiss", async ({ params: { jobId } }, response) => {
    const pagePath = getJobPagePath(findJob(context, jobId));
    const hasDraft = findUploadedDraft(context, jobId) !== undefined;
    await dismissJob(context, jobId);
    if (hasDraft) redirectWithNotice(response, pagePath, "kept-as-draft");
    else response.redirect(303, pagePath);
  });

  return router;
}
