import express, { Router, type Response } from "express";
import { z } from "zod";
import type { ServerContext } from "../../composition/ServerContext";
import { findItemRecord, saveItem } from "../../features/catalogue/itemStore";
import { dismissJob, retryJob } from "../../features/uploads/jobActions";
import { deleteJob, findJob } from "../../features/uploads/jobQueries";
import { receiveChunk } from "../../features/uploads/receiveChunk";
import { uploadRequestSchema, type VideoJob } from "../../features/uploads/schemas";
import { startUpload } from "../../features/uploads/startUpload";
import { parseInput } from "../../http/parseInput";
import { redirectWithNotice, renderPage } from "../pages/renderPage";
import { describeUploads } from "./describeUploads";

const DEFAULT_SETTINGS = { discipline: "4way", section: "training", level: "all", access: "subscribers" };
const byteCountSchema = z.coerce.number().int().min(0);
const publishFormSchema = z.object({ jobIds: z.array(z.string()) });

function sendUploadState(response: Response, { id, receivedBytes }: VideoJob): void {
  response.json({ id, receivedBytes });
}

/** A replacement is followed on its item's page. */
function getJobPagePath(job: VideoJob | undefined): string {
  return job && job.itemId !== job.id ? `/admin/library/items/${encodeURIComponent(job.itemId)}` : "/admin/uploads";
}

async function publishJobDraft(context: ServerContext, jobId: string): Promise<void> {
  const job = findJob(context, jobId);
  const record = job?.status === "done" ? findItemRecord(context, job.itemId) : undefined;
  if (record?.status !== "draft") return;
  await saveItem(context, { ...record, status: "published", publishedAt: context.getCurrentTime().toISOString() });
  deleteJob(context, jobId);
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
    for (const jobId of parseInput(publishFormSchema, body, "body").jobIds) await publishJobDraft(context, jobId);
    redirectWithNotice(response, "/admin/uploads", "published");
  });

  router.post("/admin/uploads/:jobId/retry", ({ params: { jobId } }, response) => {
    retryJob(context, jobId);
    response.redirect(303, getJobPagePath(findJob(context, jobId)));
  });

  router.post("/admin/uploads/:jobId/dismiss", async ({ params: { jobId } }, response) => {
    const pagePath = getJobPagePath(findJob(context, jobId));
    await dismissJob(context, jobId);
    response.redirect(303, pagePath);
  });

  return router;
}
