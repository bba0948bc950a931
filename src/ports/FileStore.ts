export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (writtenBytes: number) => void;
}

/** The app's private files. Paths are relative, because the iOS container moves on every update. */
export interface FileStore {
  /** The URI that a player or image opens now. Never store it. */
  getUri: (path: string) => Promise<string>;
  /** Resolves with null when there is no such file. */
  getSizeBytes: (path: string) => Promise<number | null>;
  /** The names of the files directly inside `directoryPath`; empty when it does not exist. */
  listFileNames: (directoryPath: string) => Promise<string[]>;
  /** Resolves with null when the system does not say. */
  getFreeBytes: () => Promise<number | null>;
  /** Rejects on a failed status, a broken connection or an abort, and can leave a partial file at `path`. */
  downloadFile: (url: string, path: string, options: DownloadOptions) => Promise<void>;
  /** Copies a file from outside the store, such as a picked photo in the system's cache. */
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (directoryPath: string) => Promise<void>;
  /** The file as a `FormData` part that carries its name and type. */
  openFormPart: (path: string) => Promise<Blob>;
}
