import { stat } from "node:fs/promises";
import { extname } from "node:path";
import { ApplicationError } from "../../../errors";
import { assertSizeWithinLimit } from "../../transcoding/assertSizeWithinLimit";
import { MAX_VIDEO_SIZE_BYTES, VIDEO_EXTENSIONS } from "../../transcoding/transcodeVideo";
import { resolveImportPath, type ImportPath } from "../resolveImportPath";
import type { ItemSource } from "./ItemSource";
import { readArticleSource } from "./readArticleSource";
import { readGallerySource } from "./readGallerySource";
import { readJsonSource } from "./readJsonSource";

async function readVideoSource(file: ImportPath): Promise<ItemSource> {
  // Checked here too, so that an oversized file is refused before it is hashed.
  assertSizeWithinLimit((await stat(file.path)).size, MAX_VIDEO_SIZE_BYTES);
  return { files: [file], createContent: async ({ addVideo }) => ({ type: "video", ...(await addVideo(file)) }) };
}

/** Selects the item type from what `fileName` names. */
export async function readItemSource(rootDirectory: string, fileName: string): Promise<ItemSource> {
  const file = await resolveImportPath(rootDirectory, fileName);
  const extension = extname(file.name).toLowerCase();
  if (file.isDirectory) return readGallerySource(rootDirectory, file);
  if (extension === ".md" || extension === ".markdown") return readArticleSource(rootDirectory, file);
  if (extension === ".json") return readJsonSource(rootDirectory, file);
  if (VIDEO_EXTENSIONS.includes(extension)) return readVideoSource(file);
  throw new ApplicationError(
    "unsupported_media_type",
    `file must be a video (${VIDEO_EXTENSIONS.join(" ")}), a .md article, a .json plan or chart, or a directory of pictures`,
  );
}
