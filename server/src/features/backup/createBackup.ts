import { constants, existsSync } from "node:fs";
import { chmod, copyFile, mkdir, readdir, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { ServerContext } from "../../composition/ServerContext";
import { DATABASE_FILE_NAME } from "../../db/openDatabase";
import { ApplicationError } from "../../errors";
import { flushToDisk } from "../media/mediaFiles";
import { listReferencedFiles } from "./listReferencedFiles";

const MAX_SNAPSHOT_COUNT = 5;
const OWNER_ONLY_DIRECTORY = { recursive: true, mode: 0o700 };

export interface BackupReport {
  fileCount: number;
  /** Files that the database refers to but that the data directory does not hold. */
  missingPaths: string[];
}

/** Returns false if `sourcePath` does not exist. */
async function copyIfPresent(sourcePath: string, outputPath: string): Promise<boolean> {
  await mkdir(dirname(outputPath), OWNER_ONLY_DIRECTORY);
  try {
    await copyFile(sourcePath, outputPath, constants.COPYFILE_FICLONE);
  } catch (error) {
    if (existsSync(sourcePath)) throw error;
    return false;
  }
  await flushToDisk(outputPath);
  return true;
}

/** Copies the `paths` that `copiedPaths` lacks, and deletes earlier copies that `paths` no longer lists. */
async function synchronizeFiles(
  { dataDirectory }: ServerContext,
  { outputDirectory, paths, copiedPaths }: { outputDirectory: string; paths: Set<string>; copiedPaths: Set<string> },
): Promise<void> {
  for (const path of copiedPaths) {
    if (paths.has(path)) continue;
    await rm(join(outputDirectory, path));
    copiedPaths.delete(path);
  }
  for (const path of paths) {
    if (copiedPaths.has(path)) continue;
    if (await copyIfPresent(join(dataDirectory, path), join(outputDirectory, path))) copiedPaths.add(path);
  }
}

/**
 * Writes a snapshot of the database and the files that it refers to, as a data directory. When the running server
 * deletes a file before it is copied, a newer snapshot is taken, and only the difference is copied.
 */
export async function createBackup(context: ServerContext, outputDirectory: string): Promise<BackupReport> {
  await mkdir(outputDirectory, OWNER_ONLY_DIRECTORY);
  if ((await readdir(outputDirectory)).length > 0) {
    throw new ApplicationError("conflict", `directory must be new or empty; "${outputDirectory}" holds files`);
  }

  const snapshotPath = join(outputDirectory, `${DATABASE_FILE_NAME}.partial`);
  const copiedPaths = new Set<string>();
  let missingPaths: string[] = [];
  for (let snapshotIndex = 0; snapshotIndex < MAX_SNAPSHOT_COUNT; snapshotIndex += 1) {
    await rm(snapshotPath, { force: true });
    context.database.prepare("VACUUM INTO ?").run(snapshotPath);
    const paths = new Set(listReferencedFiles(snapshotPath));
    await synchronizeFiles(context, { outputDirectory, paths, copiedPaths });
    missingPaths = [...paths].filter((path) => !copiedPaths.has(path));
    if (missingPaths.length === 0) break;
  }

  // The database gets its name last, so a backup that holds it is finished.
  await chmod(snapshotPath, 0o600);
  await rename(snapshotPath, join(outputDirectory, DATABASE_FILE_NAME));
  await flushToDisk(outputDirectory);
  return { fileCount: copiedPaths.size, missingPaths };
}
