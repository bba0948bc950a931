import { z } from "zod";
import { defineUserRoute, type Route } from "../../http/defineRoute";
import { getMediaUrl } from "./getMediaUrl";
import { signedUrlSchema } from "./schemas";
import { getPublicOrigin } from "./signedUrls";

export const mediaRoutes: Route[] = [
  defineUserRoute({
    method: "get",
    path: "/media/{key}",
    summary: "Returns a signed URL for a video rendition, a picture, or the photo of one of the user's questions.",
    params: z.object({ key: z.string().max(200) }),
    response: signedUrlSchema,
    errorCodes: ["subscription_required", "not_found"],
    handle: (context, { params, user, request }) =>
      getMediaUrl(context, { userId: user.id, mediaKey: params.key, origin: getPublicOrigin(context, request) }),
  }),
];
