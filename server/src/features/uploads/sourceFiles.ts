import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type { ServerContext } from "../../composition/ServerContext";
import { findJob } from "./jobQueries";

/** The subdirectory of the data directory that holds recordings until they are processed. */
export const SOURCE_DIRECTORY_NAME = "uploads";

/** Returns the source directory's path, and creates it if it is missing. */
export async function prepareSourceDirectory({ dataDirectory }: ServerContext): Promise<string> {
  const directory = join(dataDirectory, SOURCE_DIRECTORY_NAME);
  await mkdir(directory, { recursive: true });
  return directory;
}

/** Deletes the recordings whose job is done or gone. A job's row exists before its file, so no upload is affected. */
export async function deleteUnusedSourceFiles(context: ServerContext): Promise<void> {
  const directory = await prepareSourceDirectory(context);
  for (const jobId of await readdir(directory)) {
    const job = findJob(context, jobId);
    if (!job || job.status === "done") await rm(join(directory, jobId), { force: true });
  }
}
