import sharp from "sharp";
import type { ServerContext } from "../../composition/ServerContext";
import type { Picture } from "../../features/catalogue/bodySchemas";
import type { ItemRecord } from "../../features/catalogue/itemRecord";
import { getMediaPath } from "../../features/media/mediaFiles";
import { GALLERY_POSTER_EDGE_PIXELS, processPicture } from "../../features/transcoding/processPicture";
import type { GalleryEntry } from "./contentFormSchemas";

/** Measures the pictures, and makes a new poster if the first one has changed. */
export async function createGalleryContent(
  context: ServerContext,
  entries: GalleryEntry[],
  previous: ItemRecord | undefined,
): Promise<Pick<ItemRecord, "pictures" | "posterKey">> {
  const pictures: Picture[] = [];
  for (const entry of entries) {
    const { width, height } = await sharp(getMediaPath(context, entry.mediaKey)).metadata();
    pictures.push({ ...entry, width, height });
  }

  const firstKey = pictures[0]?.mediaKey ?? "";
  if (previous?.posterKey && previous.pictures?.[0]?.mediaKey === firstKey) {
    return { pictures, posterKey: previous.posterKey };
  }
  const poster = await processPicture(context, getMediaPath(context, firstKey), {
    maxEdgePixels: GALLERY_POSTER_EDGE_PIXELS,
  });
  return { pictures, posterKey: poster.mediaKey };
}
