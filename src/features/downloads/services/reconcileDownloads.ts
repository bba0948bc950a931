import type { DownloadIndex } from "./createDownloadIndex";
import {
  deleteFiles,
  getDownloadDirectory,
  hasCompleteFile,
  listDownloadFileNames,
  type FileContext,
} from "./downloadFiles";

/**
 * Fails the downloads whose file is missing or of the wrong size, and deletes the files that no download needs.
 * It rejects before deleting anything if the index is unreadable. No transfer may be running.
 */
export async function reconcileDownloads(context: FileContext, index: DownloadIndex): Promise<void> {
  const incompletePaths = new Set<string>();
  for (const download of await index.load()) {
    if (download.state === "done" && !(await hasCompleteFile(context, download)))
      incompletePaths.add(download.localPath);
  }
  await index.applyEvents(({ localPath }) => (incompletePaths.has(localPath) ? { type: "fileMissing" } : undefined));

  const fileNames = await context.fileStore.listFileNames(getDownloadDirectory(context.userId));
  const usedNames = new Set(listDownloadFileNames((await index.load()).filter(({ state }) => state !== "failed")));
  await deleteFiles(
    context,
    fileNames.filter((fileName) => !usedNames.has(fileName)),
  );
}
