import { existsSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { concurrently } from "concurrently";

const ROOT_DIRECTORY = join(__dirname, "..");

const { values: options } = parseArgs({
  options: { localhost: { type: "boolean" }, "all-videos": { type: "boolean" } },
});
const hostFlag = options.localhost ? " --localhost" : "";
const videosFlag = options["all-videos"] ? " --all-videos" : "";

if (!existsSync(join(ROOT_DIRECTORY, "server/node_modules/better-sqlite3"))) {
  console.error("The server's packages are not installed. Run `npm ci --prefix server`, then `npm run dev` again.");
  process.exit(1);
}

const { result } = concurrently(
  [
    {
      name: "server",
      command: `node --import tsx dev/main.ts${hostFlag}${videosFlag}`,
      cwd: join(ROOT_DIRECTORY, "server"),
    },
    {
      name: "app",
      command: `expo start dev --dev-client${hostFlag}`,
      cwd: ROOT_DIRECTORY,
      // Expo needs no account or network to serve a development build. Raw output keeps its QR code and key commands.
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      raw: true,
    },
  ],
  { killOthersOn: ["success", "failure"] },
);

console.log("Browser preview: http://localhost:8081. Sign-in codes appear in this terminal. Ctrl-C stops everything.");
result.catch(() => (process.exitCode = 1));
