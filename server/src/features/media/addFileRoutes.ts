import type { Express } from "express";
import helmet from "helmet";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { MEDIA_DIRECTORY_NAME } from "./mediaFiles";
import { listPublishedMediaUses } from "./queries";
import { sendStoredFile } from "./sendStoredFile";
import { verifySignedUrl } from "./signedUrls";

/** Serves the bytes behind signed URLs, and posters. Neither needs a token, since players and image views send none. */
export function addFileRoutes(app: Express, context: ServerContext): void {
  // The other security headers concern documents, and would slow every range down.
  const preventSniffing = helmet.xContentTypeOptions();

  app.route("/files/:directoryName/:fileName").get(preventSniffing, async (request, response) => {
    verifySignedUrl(context, request.params, request.query);
    // The app keeps its own copies; an HTTP cache on the phone would outlive a sign-out.
    await sendStoredFile(context, response, { ...request.params, cacheControl: "no-store" });
  });

  app.route("/posters/:posterKey").get(preventSniffing, async ({ params: { posterKey } }, response) => {
    if (!listPublishedMediaUses(context, posterKey).some(({ isPoster }) => isPoster)) {
      throw new ApplicationError("not_found", "posterKey is not the poster of a published item");
    }
    await sendStoredFile(context, response, {
      directoryName: MEDIA_DIRECTORY_NAME,
      fileName: posterKey,
      cacheControl: "public, max-age=31536000, immutable",
    });
  });
}
