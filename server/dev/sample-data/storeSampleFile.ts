import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { ServerContext } from "../../src/composition/ServerContext";
import { storeMediaFile, type StoredMediaFile } from "../../src/features/media/mediaFiles";
import { withTemporaryDirectory } from "../../src/features/media/temporaryDirectories";

export function storeSampleFile(context: ServerContext, bytes: Buffer, extension: string): Promise<StoredMediaFile> {
  return withTemporaryDirectory(context, async (directory) => {
    const temporaryPath = join(directory, "sample");
    await writeFile(temporaryPath, bytes);
    return storeMediaFile(context, temporaryPath, extension);
  });
}
