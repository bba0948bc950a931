import { resolve } from "node:path";
import type { ServerContext } from "../../composition/ServerContext";
import { countUsers } from "../auth/userQueries";
import { createBackup } from "./createBackup";

/** `create-backup <directory>`. Returns the exit code, which is 1 if the data directory is empty or lacks a referenced file. */
export async function runCreateBackupCommand(context: ServerContext, args: string[]): Promise<number> {
  const [directory] = args;
  if (!directory || args.length > 1) {
    console.error("Usage: create-backup <directory>");
    return 1;
  }

  const outputDirectory = resolve(directory);
  const { fileCount, missingPaths } = await createBackup(context, outputDirectory);
  const userCount = countUsers(context);
  // A mistyped DATA_DIRECTORY opens a new, empty database, whose backup a scheduler must not take for a success.
  if (userCount === 0 && fileCount === 0 && missingPaths.length === 0) {
    console.error(`DATA_DIRECTORY "${context.dataDirectory}" holds no users and no files; check the path`);
    return 1;
  }

  console.log(`Backed up ${context.dataDirectory} to ${outputDirectory} (users: ${userCount}, files: ${fileCount})`);
  for (const path of missingPaths) console.error(`${path} is missing from DATA_DIRECTORY, so the backup lacks it too`);
  return missingPaths.length > 0 ? 1 : 0;
}
