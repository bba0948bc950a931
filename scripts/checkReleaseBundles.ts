import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const ROOT_DIRECTORY = join(__dirname, "..");
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, "output/release");
const PLATFORMS = ["ios", "android"];
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|server|content|e2e|src\/testing)\//;

function listBundleProblems(platform: string): string[] {
  const bundleDirectory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith(".hbc"));
  if (!bundleName) return [`${platform}: the export holds no Hermes bytecode`];

  const bundlePath = join(bundleDirectory, bundleName);
  const sizeBytes = statSync(bundlePath).size;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as { sources: string[] };
  const sourcePaths = sources.map((source) => source.replace(ROOT_DIRECTORY, ""));
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode from ${sourcePaths.length} modules`);

  const problems = sourcePaths.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path)).map((path) => `holds ${path}`);
  if (!sourcePaths.includes("/index.ts")) problems.push("has a source map that does not list /index.ts");
  if (sizeBytes > MAX_BYTECODE_BYTES) problems.push(`has ${sizeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  return problems.map((problem) => `The ${platform} release bundle ${problem}`);
}

const platformFlags = PLATFORMS.flatMap((platform) => ["--platform", platform]);
execFileSync("npx", ["expo", "export", ...platformFlags, "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  cwd: ROOT_DIRECTORY,
  env: { ...process.env, EXPO_PUBLIC_API_URL: "https://release-check.invalid" },
  stdio: ["ignore", "ignore", "inherit"],
});

const problems = PLATFORMS.flatMap(listBundleProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
