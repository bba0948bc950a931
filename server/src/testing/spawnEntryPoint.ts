import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { onTestFinished, vi } from "vitest";
import { createTemporaryDirectory } from "./createTemporaryDirectory";

const SERVER_DIRECTORY = join(import.meta.dirname, "../..");

export interface EntryPointProcess {
  /** `output` holds both stdout and stderr. */
  result: Promise<{ exitCode: number | null; output: string }>;
  /** Returns the first group of `pattern` once the output matches it. */
  waitForOutput: (pattern: RegExp) => Promise<string>;
  sendSignal: (signal: NodeJS.Signals) => void;
}

/** Runs `command` in server/ with only PATH and `environment` set. `stdout` can be a file descriptor to write to. */
export function spawnCommand(
  [command, ...args]: [string, ...string[]],
  environment: NodeJS.ProcessEnv,
  stdout: number | "pipe" = "pipe",
): EntryPointProcess {
  const child = spawn(command, args, {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, ...environment },
    stdio: ["pipe", stdout, "pipe"],
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream?.on("data", (chunk) => (output += chunk));
  const result = once(child, "close").then(() => ({ exitCode: child.exitCode, output }));
  onTestFinished(async () => {
    child.kill("SIGTERM");
    await result;
  });

  const findMatch = (pattern: RegExp): string | undefined => {
    const match = pattern.exec(output)?.[1];
    if (!match && child.exitCode !== null)
      throw new Error(`${args.join(" ")} exited before printing ${pattern}: ${output}`);
    return match;
  };
  return {
    result,
    waitForOutput: (pattern) => vi.waitUntil(() => findMatch(pattern), 90_000),
    sendSignal: (signal) => void child.kill(signal),
  };
}

/** Runs `args`, which are a script relative to server/ and its arguments. */
export function spawnEntryPoint(args: string[], environment: NodeJS.ProcessEnv = {}): EntryPointProcess {
  return spawnCommand([process.execPath, "--import", "tsx", ...args], environment);
}

/** A valid production configuration on a free port and a temporary data directory. */
export function createProductionEnvironment(smtpUrl: string): NodeJS.ProcessEnv {
  return {
    PORT: "0",
    PUBLIC_URL: "https://api.example.com",
    DATA_DIRECTORY: join(createTemporaryDirectory(), "data"),
    AUTH_SECRET: "3f9c1b7e5a2d48c6b0e1f7a9d3c5e8b2",
    SMTP_URL: smtpUrl,
    MAIL_FROM: "OnLevel <sign-in@example.com>",
  };
}
