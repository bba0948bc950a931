import { rmSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { ServerContext } from "../../composition/ServerContext";
import { storeMediaFile } from "../media/mediaFiles";
import { withTemporaryDirectory } from "../media/temporaryDirectories";

/** The subdirectory of the data directory that holds athletes' photos, apart from the library's files. */
export const PHOTO_DIRECTORY_NAME = "photos";

export function getPhotoDirectory({ dataDirectory }: ServerContext): string {
  return join(dataDirectory, PHOTO_DIRECTORY_NAME);
}

/** Returns the new photo's key once `jpeg` is on disk. */
export function storePhoto(context: ServerContext, jpeg: Buffer): Promise<string> {
  return withTemporaryDirectory(context, async (temporaryDirectory) => {
    const temporaryPath = join(temporaryDirectory, "photo");
    await writeFile(temporaryPath, jpeg);
    return (await storeMediaFile(context, temporaryPath, "jpg", getPhotoDirectory(context))).mediaKey;
  });
}

export function deletePhoto(context: ServerContext, photoKey: string): void {
  rmSync(join(getPhotoDirectory(context), photoKey), { force: true });
}
