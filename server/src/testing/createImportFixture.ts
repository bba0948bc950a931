import { existsSync, mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import sharp from "sharp";
import { createTemporaryDirectory } from "./createTemporaryDirectory";
import { createTestServer, type TestServer } from "./createTestServer";
import type { ItemRecord } from "../features/catalogue/itemRecord";
import { findItemRecord } from "../features/catalogue/itemStore";
import { getMediaDirectory } from "../features/media/mediaFiles";
import { importContent, type ImportOptions } from "../features/import/importContent";

type FileContents = Record<string, string | Buffer>;

export const HEADER = "id,file,title,discipline,section,free";

/** An `items.csv` whose row for each file has the id `item<n>`, from 1. */
export function createItemsCsv(...fileNames: string[]): string {
  return [HEADER, ...fileNames.map((name, index) => `item${index + 1},${name},Title,4way,basics,no`)].join("\n");
}

export function createPng(width = 8): Promise<Buffer> {
  return sharp({ create: { width, height: 8, channels: 3, background: "red" } })
    .png()
    .toBuffer();
}

export interface ImportFixture extends TestServer {
  directory: string;
  writeFiles: (files: FileContents) => void;
  /** Returns each row's status, followed by its cause if it has one. */
  runImport: (options?: ImportOptions) => Promise<string[]>;
  getItem: (itemId?: string) => ItemRecord | undefined;
  listMediaFiles: () => string[];
}

export function createImportFixture(initialFiles: FileContents): ImportFixture {
  const server = createTestServer();
  const directory = createTemporaryDirectory();
  const mediaDirectory = getMediaDirectory(server.context);
  const writeFiles = (files: FileContents): void => {
    for (const [name, content] of Object.entries(files)) {
      mkdirSync(dirname(join(directory, name)), { recursive: true });
      writeFileSync(join(directory, name), content);
    }
  };
  writeFiles(initialFiles);

  return {
    ...server,
    directory,
    writeFiles,
    runImport: async (options) => {
      const { rows } = await importContent(server.context, directory, options);
      return rows.map((row) => ("cause" in row ? `${row.status}: ${row.cause}` : row.status));
    },
    getItem: (itemId = "item1") => findItemRecord(server.context, itemId),
    listMediaFiles: () => (existsSync(mediaDirectory) ? readdirSync(mediaDirectory) : []),
  };
}
