import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { createInterface } from "node:readline";
import sirv from "sirv";

const ROOT_DIRECTORY = join(__dirname, "../..");

export interface RunningServer {
  url: string;
  stop: () => Promise<unknown>;
}

/** The real API on an in-memory database with sample data and the `/dev` test controls. */
export function startApiServer(): Promise<RunningServer> {
  const child = spawn(
    process.execPath,
    ["--import", "tsx", "dev/main.ts", "--localhost", "--in-memory", "--port", "0"],
    {
      cwd: join(ROOT_DIRECTORY, "server"),
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  const exit = once(child, "exit");
  return new Promise((resolve, reject) => {
    void exit.then(([exitCode]) => reject(new Error(`The API server exited with code ${exitCode} before listening`)));
    createInterface({ input: child.stdout }).on("line", (line) => {
      const url = /listening on (http:\S+)/.exec(line)?.[1];
      if (url) resolve({ url, stop: () => (child.kill(), exit) });
    });
  });
}

/** Serves the output of `npm run build:preview`. */
export async function startPreviewServer(): Promise<RunningServer> {
  const server = createServer(sirv(join(ROOT_DIRECTORY, "dev/dist"), { single: true, dev: true })).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop: async () => server.close() };
}
