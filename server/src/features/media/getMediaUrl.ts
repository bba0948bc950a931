import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { getEntitlement } from "../entitlement/getEntitlement";
import { PHOTO_DIRECTORY_NAME } from "../questions/photoFiles";
import { findPhotoOwnerId } from "../questions/questionQueries";
import { MEDIA_DIRECTORY_NAME } from "./mediaFiles";
import { listPublishedMediaUses } from "./queries";
import type { SignedUrl } from "./schemas";
import { createSignedUrl } from "./signedUrls";

export function getMediaUrl(
  context: ServerContext,
  { userId, mediaKey, origin }: { userId: string; mediaKey: string; origin: string },
): SignedUrl {
  if (findPhotoOwnerId(context, mediaKey) === userId) {
    return createSignedUrl(context, { origin, directoryName: PHOTO_DIRECTORY_NAME, fileName: mediaKey });
  }

  const uses = listPublishedMediaUses(context, mediaKey);
  if (uses.length === 0) throw new ApplicationError("not_found", `No published item uses media key "${mediaKey}"`);

  const isLocked = !uses.some(({ isFree, isPoster }) => isFree || isPoster);
  if (isLocked && !getEntitlement(context, userId).active) {
    throw new ApplicationError("subscription_required", `Media key "${mediaKey}" requires an active entitlement`);
  }
  return createSignedUrl(context, { origin, directoryName: MEDIA_DIRECTORY_NAME, fileName: mediaKey });
}
