import { join } from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import { runEntryPoint, waitForShutdownSignal } from "../src/composition/processLifecycle";
import { parseInput } from "../src/http/parseInput";
import { loadLibraryVideos } from "./sample-data/loadLibraryVideos";
import { loadStarterLibrary } from "./sample-data/loadStarterLibrary";
import { COACH_EMAIL } from "./sample-data/seedCoach";
import { seedSampleData, TEST_LOGINS } from "./sample-data/seedSampleData";
import { startDevServer } from "./startDevServer";

const DATA_DIRECTORY = join(import.meta.dirname, "../../.data");

await runEntryPoint(async () => {
  const { values: flags } = parseArgs({
    options: {
      localhost: { type: "boolean" },
      port: { type: "string", default: "4000" },
      "in-memory": { type: "boolean" },
      "all-videos": { type: "boolean" },
    },
  });

  const shutdownSignal = waitForShutdownSignal();
  const server = await startDevServer({
    port: parseInput(z.coerce.number().int().min(0).max(65_535), flags.port, "--port"),
    listensOnAllInterfaces: !flags.localhost,
    dataDirectory: flags["in-memory"] ? undefined : DATA_DIRECTORY,
    seedData: async (context) => {
      await loadStarterLibrary(context, { videos: "none" });
      await seedSampleData(context);
    },
    onEmail: ({ to, subject, text }) => console.log(`\nEmail to ${to}: ${subject}\n${text}\n`),
  });
  console.log("Test logins (each sign-in code is printed here):");
  for (const { email, description } of TEST_LOGINS) console.log(`  ${email.padEnd(26)}${description}`);
  console.log(`  ${COACH_EMAIL.padEnd(26)}Coach, in the console at ${server.url}/admin`);
  console.log(`OnLevel API listening on ${server.url}`);

  // An in-memory server is for tests, which need the same catalogue from start to finish.
  const controller = new AbortController();
  const videos = flags["all-videos"] ? "all" : "sample";
  const videoLoad = flags["in-memory"]
    ? undefined
    : loadLibraryVideos(server.context, { videos, signal: controller.signal, printLine: console.log });

  await shutdownSignal;
  controller.abort();
  await videoLoad;
  await server.close();
  return 0;
});
