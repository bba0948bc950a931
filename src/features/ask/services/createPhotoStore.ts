import type { UserScope } from "../../../composition/createUserScope";
import { getUserDirectory } from "../../../services/getUserDirectory";
import { StorageError } from "../../../services/storage/StorageError";
import { createDraftStore, createOutboxStore } from "./stores";

/** The server's limit. */
export const MAX_PHOTO_SIZE_BYTES = 15 * 1024 * 1024;

export type PhotoPick = { status: "picked"; path: string } | { status: "cancelled" | "denied" | "too_large" };

/** The photos of drafts and of unsent questions. */
export interface PhotoStore {
  /** Opens the system picker and copies the photo out of the cache directory, which the system may empty. */
  pickPhoto: () => Promise<PhotoPick>;
  /** Deletes each of `paths` that no draft and no outbox entry refers to. Never rejects. */
  deleteUnusedPhotos: (paths: string[]) => Promise<void>;
}

export function createPhotoStore(scope: UserScope): PhotoStore {
  const { fileStore } = scope;
  const directory = `${getUserDirectory(scope.userId)}/questions`;

  // Nothing is deleted after a failed read of either index. A file that remains is deleted at a later launch.
  async function deleteUnusedPhotos(paths: string[]): Promise<void> {
    try {
      const drafts = await scope.getService(createDraftStore).load();
      const entries = await scope.getService(createOutboxStore).load();
      const owners = [...Object.values(drafts), ...entries.filter((entry) => entry.kind === "question")];
      const usedPaths = new Set(owners.map((owner) => owner?.photoPath));
      await Promise.all(paths.filter((path) => !usedPaths.has(path)).map((path) => fileStore.deleteFile(path)));
    } catch (error) {
      if (!(error instanceof StorageError)) scope.crashReporter.reportError(error);
    }
  }

  const launchCleanUp = fileStore.listFileNames(directory).then(
    (fileNames) => deleteUnusedPhotos(fileNames.map((fileName) => `${directory}/${fileName}`)),
    (error: unknown) => scope.crashReporter.reportError(error),
  );

  async function pickPhoto(): Promise<PhotoPick> {
    const pick = await scope.mediaPicker.pickPhoto();
    if (pick.status !== "picked") return pick;

    await launchCleanUp;
    // The server detects the format from the bytes, so the extension need not match it.
    const path = `${directory}/${scope.createUuid()}.jpg`;
    await fileStore.copyFile(pick.uri, path).catch((cause: unknown) => {
      throw new StorageError("write", path, cause);
    });
    // On Android the picker reports the size of the original, not of the file that it returns.
    if (((await fileStore.getSizeBytes(path)) ?? 0) <= MAX_PHOTO_SIZE_BYTES) return { status: "picked", path };
    await fileStore.deleteFile(path);
    return { status: "too_large" };
  }

  return { pickPhoto, deleteUnusedPhotos };
}
