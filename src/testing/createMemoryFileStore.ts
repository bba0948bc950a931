import type { FileStore } from "../ports/FileStore";

export interface MemoryFileStore extends FileStore {
  /** Size in bytes by relative path. */
  files: Map<string, number>;
}

/** Replace `downloadFile` or `getFreeBytes` in a test that needs another outcome. */
export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, number>();
  const listPaths = (directoryPath: string) => [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  const readSize = (path: string) => {
    const sizeBytes = files.get(path);
    if (sizeBytes === undefined) throw new Error(`File ${path} does not exist`);
    return sizeBytes;
  };

  return {
    files,
    getUri: async (path) => `file:///documents/${path}`,
    getSizeBytes: async (path) => files.get(path) ?? null,
    listFileNames: async (directoryPath) =>
      listPaths(directoryPath)
        .map((path) => path.slice(directoryPath.length + 1))
        .filter((name) => !name.includes("/")),
    getFreeBytes: async () => 32e9,
    downloadFile: () => Promise.reject(new Error("Unable to download a file: Could not connect to the server")),
    copyFile: async (_sourceUri, path) => void files.set(path, 1000),
    moveFile: async (sourcePath, destinationPath) => {
      files.set(destinationPath, readSize(sourcePath));
      files.delete(sourcePath);
    },
    deleteFile: async (path) => void files.delete(path),
    deleteDirectory: async (directoryPath) => listPaths(directoryPath).forEach((path) => files.delete(path)),
    openFormPart: async (path) => new Blob(["x".repeat(readSize(path))]),
  };
}
