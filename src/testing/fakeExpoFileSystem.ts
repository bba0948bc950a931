import { Platform } from "react-native";

/** How the server answers a download. A body arrives in ten chunks, one every `CHUNK_INTERVAL_MS`. */
export interface FakeResponse {
  sizeBytes: number;
  status?: number;
  /** The connection drops, or goes silent, after 40% of the body. */
  interruption?: "drop" | "stall";
}

interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: { bytesWritten: number; totalBytes: number }) => void;
}

export const CHUNK_INTERVAL_MS = 100;
const CHUNK_COUNT = 10;
const INTERRUPTION_CHUNK_NUMBER = 4;

function createDisk() {
  return {
    documentUri: "file:///container-1/Documents",
    /** Size in bytes by URI. */
    files: new Map<string, number>(),
    directories: new Set<string>(),
    freeBytes: 32e9,
    respond: (_url: string): FakeResponse => ({ status: 404, sizeBytes: 0 }),
  };
}

export type FakeDisk = ReturnType<typeof createDisk>;
let disk = createDisk();

/** Gives the double an empty disk, and returns it. */
export function resetFakeDisk(): FakeDisk {
  disk = createDisk();
  return disk;
}

/** Moves the documents directory and its content, as an update of an iOS app does. */
export function moveDocumentDirectory(documentUri: string): void {
  const move = (uri: string) => uri.replace(disk.documentUri, documentUri);
  disk.files = new Map([...disk.files].map(([uri, sizeBytes]) => [move(uri), sizeBytes]));
  disk.directories = new Set([...disk.directories].map(move));
  disk.documentUri = documentUri;
}

const getParentUri = (uri: string) => uri.slice(0, uri.lastIndexOf("/"));

function writeFile(uri: string, sizeBytes: number) {
  if (!disk.directories.has(getParentUri(uri))) throw new Error(`The directory of ${uri} does not exist`);
  disk.files.set(uri, sizeBytes);
}

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
  }
  get name() {
    return this.uri.slice(this.uri.lastIndexOf("/") + 1);
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.directories.has(this.uri);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    const parent = new Directory(getParentUri(this.uri));
    if (parent.uri.startsWith(`${disk.documentUri}/`) && !parent.exists) {
      if (!intermediates) throw new Error(`${parent.uri} does not exist`);
      parent.create({ intermediates });
    }
    disk.directories.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const isChild = (uri: string) => getParentUri(uri) === this.uri;
    return [
      ...[...disk.directories].filter(isChild).map((uri) => new Directory(uri)),
      ...[...disk.files.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }
  delete() {
    this.list().forEach((entry) => entry.delete());
    disk.directories.delete(this.uri);
  }
}

export class File extends Entry {
  static createDownloadTask(url: string, destination: File, options: TaskOptions = {}) {
    return { downloadAsync: () => runDownload(url, destination, options) };
  }
  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri) ?? 0;
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
  async copy(destination: File, { overwrite = false } = {}) {
    await Promise.resolve();
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    writeFile(destination.uri, this.size);
  }
  async move(destination: File, options?: { overwrite?: boolean }) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
}

/**
 * Android writes into the destination as data arrives, and never settles a cancelled task. iOS writes the file at the
 * end, and its background session waits for the network instead of failing when the connection drops.
 */
function runDownload(url: string, destination: File, { signal, onProgress }: TaskOptions): Promise<File> {
  const isAndroid = Platform.OS === "android";
  return new Promise((resolve, reject) => {
    if (signal?.aborted) return reject(new Error("The operation was aborted."));
    const { sizeBytes, status = 200, interruption } = disk.respond(url);
    if (status !== 200) return reject(new Error(`Unable to download a file: HTTP ${status}`));

    let chunkNumber = 0;
    const interval = setInterval(() => {
      const bytesWritten = Math.round((sizeBytes * ++chunkNumber) / CHUNK_COUNT);
      const isComplete = chunkNumber === CHUNK_COUNT;
      const isInterrupted = interruption !== undefined && chunkNumber === INTERRUPTION_CHUNK_NUMBER;
      if (isComplete || isInterrupted) clearInterval(interval);
      if (isAndroid || isComplete) writeFile(destination.uri, bytesWritten);
      onProgress?.({ bytesWritten, totalBytes: sizeBytes });
      if (isComplete) resolve(destination);
      if (isInterrupted && interruption === "drop" && isAndroid) reject(new Error("unexpected end of stream"));
    }, CHUNK_INTERVAL_MS);
    signal?.addEventListener("abort", () => {
      clearInterval(interval);
      if (!isAndroid) reject(new Error("The operation was aborted."));
    });
  });
}

export const Paths = {
  get document() {
    return new Directory(disk.documentUri);
  },
};

/** From `expo-file-system/legacy`. */
export async function getFreeDiskStorageAsync(): Promise<number> {
  return disk.freeBytes;
}
