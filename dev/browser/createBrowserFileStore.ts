import type { FileStore } from "../../src/ports/FileStore";

const ROOT_URL = "https://files.invalid/";

const openCache = (): Promise<Cache> => caches.open("files");

async function readBlob(path: string): Promise<Blob> {
  const response = await (await openCache()).match(ROOT_URL + path);
  if (!response) throw new Error(`File ${path} does not exist`);
  return response.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(ROOT_URL + path, new Response(blob));
}

async function deleteFile(path: string): Promise<void> {
  await (await openCache()).delete(ROOT_URL + path);
}

async function listPaths(directoryPath: string): Promise<string[]> {
  const paths = (await (await openCache()).keys()).map((request) => request.url.slice(ROOT_URL.length));
  return paths.filter((path) => path.startsWith(`${directoryPath}/`));
}

/** Keeps files in the browser's Cache Storage. `dev/freeBytes` in local storage sets the free space. */
export function createBrowserFileStore(): FileStore {
  return {
    getUri: async (path) => URL.createObjectURL(await readBlob(path)),
    getSizeBytes: (path) =>
      readBlob(path).then(
        (blob) => blob.size,
        () => null,
      ),
    listFileNames: async (directoryPath) =>
      (await listPaths(directoryPath))
        .map((path) => path.slice(directoryPath.length + 1))
        .filter((name) => !name.includes("/")),
    getFreeBytes: async () => Number(localStorage.getItem("dev/freeBytes") ?? 32e9),
    downloadFile: async (url, path, { signal, onProgress }) => {
      const response = await fetch(url, { signal, cache: "no-store" });
      if (!response.ok || !response.body) throw new Error(`The download of ${path} answered ${response.status}`);
      let writtenBytes = 0;
      const progressStream = new TransformStream<Uint8Array, Uint8Array>({
        transform: (chunk, controller) => {
          onProgress((writtenBytes += chunk.length));
          controller.enqueue(chunk);
        },
      });
      await writeBlob(path, await new Response(response.body.pipeThrough(progressStream), response).blob());
    },
    copyFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
    moveFile: async (sourcePath, destinationPath) => {
      await writeBlob(destinationPath, await readBlob(sourcePath));
      await deleteFile(sourcePath);
    },
    deleteFile,
    deleteDirectory: async (directoryPath) =>
      void (await Promise.all((await listPaths(directoryPath)).map(deleteFile))),
    openFormPart: readBlob,
  };
}
