import { execFileSync } from "node:child_process";
import { closeSync, openSync, writeFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import request from "supertest";
import { expect, it, onTestFinished, vi } from "vitest";
import { startHttpServer } from "./http/startHttpServer";
import { readCode } from "./testing/createSignInClient";
import { createTemporaryDirectory } from "./testing/createTemporaryDirectory";
import { createProductionEnvironment, spawnCommand, spawnEntryPoint } from "./testing/spawnEntryPoint";
import { startSmtpServer } from "./testing/startSmtpServer";

const NPM_START: [string, ...string[]] = ["npm", "start", "--silent", "--no-update-notifier"];

async function startProductionServer() {
  const { url: smtpUrl, inbox } = await startSmtpServer();
  const environment = createProductionEnvironment(smtpUrl);
  const serverProcess = spawnCommand(NPM_START, environment);
  const port = await serverProcess.waitForOutput(/"port":(\d+),/);
  const client = request(`http://127.0.0.1:${port}`);

  async function signIn(email: string) {
    await client.post("/auth/request-code").send({ email }).expect(204);
    const code = readCode(inbox.at(-1)?.text);
    const { body } = await client.post("/auth/verify").send({ email, code }).expect(200);
    return { Authorization: `Bearer ${body.accessToken}` };
  }
  return { ...serverProcess, environment, client, signIn };
}

/** An import directory with one paid video as an iPhone records it: 10-bit HLG HEVC at 59.94 fps, with a location. */
function createImportDirectory(): string {
  const directory = createTemporaryDirectory();
  const ffmpegArguments = [
    "-v error -f lavfi -i testsrc2=size=640x360:rate=60000/1001 -f lavfi -i sine -t 1",
    "-c:v libx265 -preset ultrafast -x265-params log-level=error -pix_fmt yuv420p10le -tag:v hvc1",
    "-color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc",
    "-c:a aac -metadata location=+52.0000+005.0000/ IMG_0042.MOV",
  ];
  execFileSync("ffmpeg", ffmpegArguments.join(" ").split(" "), { cwd: directory });
  writeFileSync(join(directory, "items.csv"), "file,title,discipline,section\nIMG_0042.MOV,Block 1,4-way,blocks\n");
  return directory;
}

function probeVideoFormat(bytes: Buffer): object {
  const path = join(createTemporaryDirectory(), "video.mp4");
  writeFileSync(path, bytes);
  const probeArguments = ["-v", "error", "-select_streams", "v", "-show_streams", "-of", "json", path];
  return JSON.parse(execFileSync("ffprobe", probeArguments, { encoding: "utf8" })).streams[0];
}

it("serves a recording imported while it runs to a subscriber, and refuses a free user", async () => {
  const { environment, client, signIn } = await startProductionServer();
  const importDirectory = createImportDirectory();
  const runCli = (...args: string[]) =>
    spawnEntryPoint(["src/cli.ts", ...args], { ...environment, INIT_CWD: dirname(importDirectory) }).result;
  expect(await runCli("import-content", basename(importDirectory))).toMatchObject({ exitCode: 0 });
  expect(await runCli("grant-plan", "subscriber@example.com", "four_way", "30")).toMatchObject({ exitCode: 0 });
  const subscriberHeaders = await signIn("subscriber@example.com");
  const freeUserHeaders = await signIn("athlete@example.com");
  const catalogue = await client.get("/catalogue").set(subscriberHeaders);
  const { mediaKey, sizeBytes } = catalogue.body.items[0].renditions[0];

  const refusal = await client.get(`/media/${mediaKey}`).set(freeUserHeaders);
  const signedUrl = new URL((await client.get(`/media/${mediaKey}`).set(subscriberHeaders).expect(200)).body.url);
  const video = await client.get(signedUrl.pathname + signedUrl.search).responseType("blob");

  expect([refusal.status, refusal.body.code]).toEqual([403, "subscription_required"]);
  expect(signedUrl.origin).toBe(environment.PUBLIC_URL);
  expect([video.status, video.type, video.body.length]).toEqual([200, "video/mp4", sizeBytes]);
  expect(probeVideoFormat(video.body)).toMatchObject({ codec_name: "h264", pix_fmt: "yuv420p" });
});

it("has no test controls", async () => {
  const { client } = await startProductionServer();
  await client.post("/dev/sessions").send({ email: "athlete@example.com" }).expect(404);
});

it("exits with 0 when `npm start` receives SIGTERM", async () => {
  const { sendSignal, result } = await startProductionServer();
  sendSignal("SIGTERM");
  expect(await result).toEqual({ exitCode: 0, output: expect.stringContaining("shutting down") });
});

it("keeps answering when its log cannot be written", async () => {
  const { port, close } = await startHttpServer(() => undefined, { host: "127.0.0.1", port: 0 });
  const environment = { ...createProductionEnvironment((await startSmtpServer()).url), PORT: String(port) };
  const readOnlyDescriptor = openSync(import.meta.filename, "r");
  onTestFinished(() => closeSync(readOnlyDescriptor));
  await close(0);

  spawnCommand(NPM_START, environment, readOnlyDescriptor);

  const checkHealth = () => request(`http://127.0.0.1:${port}`).get("/health").expect(200);
  await vi.waitFor(checkHealth, 90_000);
  await checkHealth();
});

it("refuses to start with a weak secret", async () => {
  const environment = { ...createProductionEnvironment((await startSmtpServer()).url), AUTH_SECRET: "secret" };
  expect(await spawnEntryPoint(["src/main.ts"], environment).result).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Invalid configuration: AUTH_SECRET must be at least 32 .*\n$/),
  });
});

it("reports a port in use in one line", async () => {
  const { url } = await startSmtpServer();
  const environment = { ...createProductionEnvironment(url), PORT: new URL(url).port };
  expect(await spawnEntryPoint(["src/main.ts"], environment).result).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Port \d+ is already in use.*\n$/),
  });
});
