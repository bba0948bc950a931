import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import type { ServerContext } from "../../src/composition/ServerContext";
import { importDivePool } from "../../src/features/import/importDivePool";
import { withTemporaryDirectory } from "../../src/features/media/temporaryDirectories";

const ROOT_DIRECTORY = join(import.meta.dirname, "../../..");

/** Builds the starter library without its videos and imports it. */
export function loadStarterLibrary(context: ServerContext): Promise<void> {
  return withTemporaryDirectory(context, async (directory) => {
    const buildArguments = ["--import", "tsx", "content/build.ts", directory, "--skip-videos"];
    await promisify(execFile)(process.execPath, buildArguments, { cwd: ROOT_DIRECTORY });
    await importDivePool(context, directory);
  });
}
