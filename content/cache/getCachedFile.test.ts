import { existsSync, readdirSync, readFileSync } from "node:fs";
import { appendFile } from "node:fs/promises";
import path from "node:path";
import { createTemporaryDirectories } from "../testing/createTemporaryDirectories";
import { getCachedFile } from "./getCachedFile";

const createDirectory = createTemporaryDirectories();

function createEntry(fingerprint: string) {
  const writeFile = jest.fn(async (outputPath: string) => {
    await appendFile(outputPath, "text of ");
    await appendFile(outputPath, fingerprint);
  });
  return { fileName: "notes.txt", fingerprint, writeFile };
}

test("writes a fingerprint's file only once", async () => {
  const [directory, entry] = [createDirectory(), createEntry("one")];
  await getCachedFile(directory, entry);
  await getCachedFile(directory, entry);
  expect(entry.writeFile).toHaveBeenCalledTimes(1);
});

test("replaces the file when the fingerprint changes", async () => {
  const directory = createDirectory();
  const oldPath = await getCachedFile(directory, createEntry("one"));
  const newPath = await getCachedFile(directory, createEntry("two"));
  expect([existsSync(oldPath), readFileSync(newPath, "utf8")]).toEqual([false, "text of two"]);
});

test("gives two concurrent builds a complete file", async () => {
  const directory = createDirectory();
  const paths = await Promise.all([1, 2].map(() => getCachedFile(directory, createEntry("one"))));
  expect(paths.map((cachedPath) => readFileSync(cachedPath, "utf8"))).toEqual(["text of one", "text of one"]);
});

test("keeps nothing of a write that fails", async () => {
  const directory = createDirectory();
  const writeFile = async (outputPath: string) => {
    await appendFile(outputPath, "partial");
    throw new Error("disk full");
  };
  await expect(getCachedFile(directory, { ...createEntry("one"), writeFile })).rejects.toThrow("disk full");
  expect(readdirSync(path.join(directory, "notes.txt"))).toEqual([]);
});
