/** File contents by absolute URI. */
export const bytesByUri = new Map<string, Uint8Array>();

export const Paths = { document: "file:///container-1/Documents" };

/** Like expo-file-system's `File`, it is not a `Blob` and offers `bytes()`, `name` and `type`. */
export class File {
  readonly uri: string;
  readonly type = "image/jpeg";
  readonly parentDirectory = { create: () => undefined };

  constructor(...segments: string[]) {
    this.uri = segments.join("/");
  }

  get name() {
    return this.uri.split("/").at(-1);
  }
  get exists() {
    return bytesByUri.has(this.uri);
  }
  get size() {
    return bytesByUri.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    const bytes = bytesByUri.get(this.uri);
    if (!bytes) throw new Error(`File ${this.uri} does not exist`);
    return bytes;
  }
  async copy(destination: File) {
    bytesByUri.set(destination.uri, await this.bytes());
  }
  delete() {
    bytesByUri.delete(this.uri);
  }
}

export class Directory {
  readonly exists = true;
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join("/");
  }

  list() {
    return [...bytesByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

/** An iOS update moves the documents directory and can empty the cache directory. */
export function simulateAppUpdate(): void {
  const documents = [...bytesByUri].filter(([uri]) => uri.startsWith(Paths.document));
  const nextDocumentUri = Paths.document.replace(/\d+/, (containerNumber) => String(Number(containerNumber) + 1));
  bytesByUri.clear();
  for (const [uri, bytes] of documents) bytesByUri.set(uri.replace(Paths.document, nextDocumentUri), bytes);
  Paths.document = nextDocumentUri;
}
