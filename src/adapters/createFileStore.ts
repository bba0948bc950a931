import { Directory, File, Paths } from "expo-file-system";
import { getFreeDiskStorageAsync } from "expo-file-system/legacy";
import type { DownloadOptions, FileStore } from "../ports/FileStore";

const getFile = (path: string): File => new File(Paths.document, path);
const getDirectory = (path: string): Directory => new Directory(Paths.document, path);

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function downloadFile(url: string, path: string, { signal, onProgress }: DownloadOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error(`The download of ${path} was aborted`));
    if (signal.aborted) return rejectAsAborted();
    // On Android a cancelled task can leave its own promise unsettled.
    signal.addEventListener("abort", rejectAsAborted);
    File.createDownloadTask(url, prepareDestination(path), {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    })
      .downloadAsync()
      .then(() => resolve(), reject);
  });
}

export function createFileStore(): FileStore {
  return {
    getUri: async (path) => getFile(path).uri,
    getSizeBytes: async (path) => {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    listFileNames: async (directoryPath) => {
      const directory = getDirectory(directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },
    // Unlike `Paths.availableDiskSpace`, this counts the space that iOS frees on demand.
    getFreeBytes: () => getFreeDiskStorageAsync().catch(() => null),
    downloadFile,
    copyFile: async (sourceUri, path) => new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
    moveFile: async (sourcePath, destinationPath) =>
      getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
    deleteFile: async (path) => {
      if (getFile(path).exists) getFile(path).delete();
    },
    deleteDirectory: async (directoryPath) => {
      if (getDirectory(directoryPath).exists) getDirectory(directoryPath).delete();
    },
    openFormPart: async (path) => getFile(path),
  };
}
