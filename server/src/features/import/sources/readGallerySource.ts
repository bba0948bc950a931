import { readdir } from "node:fs/promises";
import { ApplicationError } from "../../../errors";
import { parseInput } from "../../../http/parseInput";
import { pictureSchema, type Picture } from "../../catalogue/bodySchemas";
import { MEBIBYTE } from "../../transcoding/assertSizeWithinLimit";
import { GALLERY_POSTER_EDGE_PIXELS } from "../../transcoding/processPicture";
import { parseCsvTable } from "../parseCsvTable";
import { readTextFile } from "../readTextFile";
import { resolveImportFile, type ImportPath } from "../resolveImportPath";
import { withFileName } from "../withFileName";
import type { ItemSource } from "./ItemSource";

export const MAX_GALLERY_PICTURE_COUNT = 100;
const CAPTIONS_FILE_NAME = "captions.csv";
/** HEIC cannot be decoded, but matching it gives an error instead of a gallery that silently lacks a photo. */
const PICTURE_NAME_PATTERN = /^[^.].*\.(jpe?g|png|webp|gif|tiff?|hei[cf])$/i;

interface CaptionedName {
  name: string;
  caption: string;
}

async function readCaptions(captionsPath: string): Promise<CaptionedName[]> {
  const text = await readTextFile(captionsPath, MEBIBYTE);
  return parseCsvTable(text, { required: ["file", "caption"], optional: [] }).rows.map(
    ({ rowNumber, cells, error }) => {
      const problem = error ?? (cells.file ? null : "file: must not be empty");
      if (problem) throw new ApplicationError("invalid_request", `row ${rowNumber}: ${problem}`);
      const caption = parseInput(pictureSchema.shape.caption, cells.caption, `row ${rowNumber}: caption`);
      return { name: cells.file ?? "", caption };
    },
  );
}

async function listUncaptionedPictures(directoryPath: string): Promise<CaptionedName[]> {
  const names = (await readdir(directoryPath)).filter((name) => PICTURE_NAME_PATTERN.test(name));
  return names.sort(new Intl.Collator("en", { numeric: true }).compare).map((name) => ({ name, caption: "" }));
}

/** The pictures of `captions.csv` in its order, then the directory's other pictures by name. */
export async function readGallerySource(rootDirectory: string, directory: ImportPath): Promise<ItemSource> {
  const captionsFile = await resolveImportFile(rootDirectory, directory.name, CAPTIONS_FILE_NAME);
  const captionedNames = await withFileName(CAPTIONS_FILE_NAME, () => readCaptions(captionsFile.path));
  const entries: { file: ImportPath; caption: string }[] = [];
  for (const { name, caption } of [...captionedNames, ...(await listUncaptionedPictures(directory.path))]) {
    const file = await resolveImportFile(rootDirectory, directory.name, name);
    const isListed = entries.some((entry) => entry.file.path === file.path);
    if (!isListed || caption !== "") entries.push({ file, caption });
    if (entries.length > MAX_GALLERY_PICTURE_COUNT) {
      throw new ApplicationError("payload_too_large", `a gallery holds at most ${MAX_GALLERY_PICTURE_COUNT} pictures`);
    }
  }
  const [firstEntry] = entries;
  if (!firstEntry) throw new ApplicationError("invalid_request", "the directory holds no pictures");

  return {
    files: [captionsFile, ...entries.map(({ file }) => file)],
    createContent: async (mediaBatch) => {
      const pictures: Picture[] = [];
      for (const { file, caption } of entries) pictures.push({ ...(await mediaBatch.addPicture(file)), caption });
      const poster = await mediaBatch.addPicture(firstEntry.file, GALLERY_POSTER_EDGE_PIXELS);
      return { type: "pictures", pictures, posterKey: poster.mediaKey };
    },
  };
}
