import { existsSync } from "node:fs";
import { realpath, stat } from "node:fs/promises";
import { isAbsolute, relative, resolve, sep } from "node:path";
import { ApplicationError } from "../../errors";

export interface ImportPath {
  /** The path relative to the import directory, for messages and fingerprints. */
  name: string;
  /** The absolute path, with symbolic links resolved. */
  path: string;
  isDirectory: boolean;
}

function assertInsideDirectory(rootDirectory: string, path: string, name: string): void {
  const relativePath = relative(rootDirectory, path);
  if (relativePath.split(sep)[0] !== ".." && !isAbsolute(relativePath)) return;
  throw new ApplicationError("invalid_request", `"${name}" is outside the import directory`);
}

/** Finds a file or directory that the import names. `rootDirectory` must be a real path. */
export async function resolveImportPath(rootDirectory: string, ...segments: string[]): Promise<ImportPath> {
  const typedPath = resolve(rootDirectory, ...segments.map((segment) => segment.replaceAll("\\", "/")));
  const name = relative(rootDirectory, typedPath);
  assertInsideDirectory(rootDirectory, typedPath, segments.at(-1) ?? name);

  // Files copied from macOS can have decomposed accents (NFD) in their names.
  const existingPath = [typedPath, resolve(rootDirectory, name.normalize("NFD"))].find(existsSync);
  if (existingPath === undefined) throw new ApplicationError("invalid_request", `"${name}" does not exist`);
  const path = await realpath(existingPath);
  assertInsideDirectory(rootDirectory, path, name);

  const stats = await stat(path);
  if (!stats.isFile() && !stats.isDirectory()) {
    throw new ApplicationError("invalid_request", `"${name}" is neither a regular file nor a directory`);
  }
  return { name, path, isDirectory: stats.isDirectory() };
}

export async function resolveImportFile(rootDirectory: string, ...segments: string[]): Promise<ImportPath> {
  const file = await resolveImportPath(rootDirectory, ...segments);
  if (file.isDirectory) throw new ApplicationError("invalid_request", `"${file.name}" is a directory, not a file`);
  return file;
}
