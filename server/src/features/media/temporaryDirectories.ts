import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";
import type { ServerContext } from "../../composition/ServerContext";

/** Inside the data directory, so that moving a finished file into the media directory is an atomic rename. */
export function getTemporaryRoot({ dataDirectory }: ServerContext): string {
  return join(dataDirectory, "temporary");
}

/** Runs `operation` with a new empty directory, and removes the directory afterwards, also after a failure. */
export async function withTemporaryDirectory<Result>(
  context: ServerContext,
  operation: (temporaryDirectory: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(getTemporaryRoot(context), { recursive: true });
  const temporaryDirectory = await mkdtemp(join(getTemporaryRoot(context), "job-"));
  try {
    return await operation(temporaryDirectory);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
