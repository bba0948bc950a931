import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import express, { Router } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { isMediaKey, MEDIA_DIRECTORY_NAME } from "../../features/media/mediaFiles";
import { sendStoredFile } from "../../features/media/sendStoredFile";
import { withTemporaryDirectory } from "../../features/media/temporaryDirectories";
import { assertSizeWithinLimit } from "../../features/transcoding/assertSizeWithinLimit";
import { MAX_PICTURE_SIZE_BYTES, processPicture } from "../../features/transcoding/processPicture";

export function createPictureRouter(context: ServerContext): Router {
  const router = Router();

  // A picture is stored before its item is saved, so a refused form keeps it. `deleteOrphanFiles` removes unused ones.
  router.post(
    "/admin/pictures",
    (request, _response, next) => {
      assertSizeWithinLimit(Number(request.get("Content-Length") ?? 0), MAX_PICTURE_SIZE_BYTES);
      next();
    },
    express.raw({ limit: MAX_PICTURE_SIZE_BYTES }),
    async ({ body }, response) => {
      const { mediaKey } = await withTemporaryDirectory(context, async (directory) => {
        const path = join(directory, "upload");
        await writeFile(path, Buffer.isBuffer(body) ? body : "");
        return processPicture(context, path);
      });
      response.json({ mediaKey });
    },
  );

  // Serves drafts and withdrawn items too, which the API's media routes refuse.
  router.get("/admin/media/:mediaKey", async ({ params: { mediaKey } }, response) => {
    if (!isMediaKey(mediaKey)) throw new ApplicationError("not_found", `"${mediaKey}" is not a media key`);
    const cacheControl = "private, max-age=3600";
    response.removeHeader("Cache-Control");
    await sendStoredFile(context, response, { directoryName: MEDIA_DIRECTORY_NAME, fileName: mediaKey, cacheControl });
  });

  return router;
}
