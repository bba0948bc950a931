import type { UserScope } from "../../../composition/createUserScope";
import { getUserDirectory } from "../../../services/getUserDirectory";
import { getPosterFileName, type Download } from "../core/Download";

export type FileContext = Pick<UserScope, "fileStore" | "userId">;

export function getDownloadDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/downloads`;
}

export function getDownloadPath(userId: string, fileName: string): string {
  return `${getDownloadDirectory(userId)}/${fileName}`;
}

export function listDownloadFileNames(downloads: readonly Download[]): string[] {
  return downloads.flatMap((download) => [download.localPath, getPosterFileName(download)]);
}

/** Never rejects: a file that cannot be deleted now is an orphan, which the next launch deletes. */
export async function deleteFiles({ fileStore, userId }: FileContext, fileNames: readonly string[]): Promise<void> {
  await Promise.allSettled(fileNames.map((fileName) => fileStore.deleteFile(getDownloadPath(userId, fileName))));
}

export async function hasCompleteFile({ fileStore, userId }: FileContext, download: Download): Promise<boolean> {
  return (await fileStore.getSizeBytes(getDownloadPath(userId, download.localPath))) === download.bytes;
}

export async function findFileUri({ fileStore, userId }: FileContext, fileName: string): Promise<string | null> {
  const path = getDownloadPath(userId, fileName);
  return (await fileStore.getSizeBytes(path)) === null ? null : fileStore.getUri(path);
}
