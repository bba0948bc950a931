import { cpSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it, onTestFinished, vi } from "vitest";
import { openDataDirectory } from "../../db/openDataDirectory";
import { createVideoRecord, storeTestFile } from "../../testing/contentFixtures";
import { createAskClient, createTestPicture, listFiles } from "../../testing/createAskClient";
import { createTemporaryDirectory } from "../../testing/createTemporaryDirectory";
import { createTestServer } from "../../testing/createTestServer";
import { createProductionEnvironment, spawnEntryPoint } from "../../testing/spawnEntryPoint";
import { deleteAccount } from "../account/deleteAccount";
import { saveItem } from "../catalogue/itemStore";
import { createBackup } from "./createBackup";
import * as referencedFiles from "./listReferencedFiles";

function openServer(dataDirectory: string) {
  const database = openDataDirectory(dataDirectory);
  onTestFinished(() => void database.close());
  return createTestServer({ database, dataDirectory });
}

async function createServerWithData() {
  const server = openServer(createTemporaryDirectory());
  const client = await createAskClient(server);
  const question = await client.createQuestion({}, await createTestPicture().jpeg().toBuffer());
  const videoKey = await storeTestFile(server.context, "mp4");
  await saveItem(server.context, createVideoRecord(videoKey));
  return { ...server, client, question, videoKey, outputDirectory: createTemporaryDirectory() };
}

it("restores the questions, photos and videos that the CLI backed up from an open database", async () => {
  const { context, client, question, videoKey, outputDirectory } = await createServerWithData();
  const environment = { ...createProductionEnvironment("smtp://127.0.0.1:1"), DATA_DIRECTORY: context.dataDirectory };
  const result = await spawnEntryPoint(["src/cli.ts", "create-backup", outputDirectory], environment).result;
  expect(result).toEqual({
    exitCode: 0,
    output: `Backed up ${context.dataDirectory} to ${outputDirectory} (users: 1, files: 2)\n`,
  });

  const restoredDirectory = createTemporaryDirectory();
  cpSync(outputDirectory, restoredDirectory, { recursive: true });
  const restoredClient = await createAskClient(openServer(restoredDirectory));
  expect(await restoredClient.listQuestions()).toEqual([question]);
  for (const mediaKey of [question.photoKey, videoKey]) {
    expect((await restoredClient.downloadMedia(mediaKey)).body).toEqual((await client.downloadMedia(mediaKey)).body);
  }
});

it("leaves out files that the database does not refer to", async () => {
  const { context, question, videoKey, outputDirectory } = await createServerWithData();
  await storeTestFile(context, "mp4");
  await createBackup(context, outputDirectory);
  expect(listFiles(outputDirectory)).toEqual([`media/${videoKey}`, "onlevel.sqlite", `photos/${question.photoKey}`]);
});

it("takes a newer snapshot when a file is deleted before it is copied", async () => {
  const { context, client, outputDirectory } = await createServerWithData();
  const { listReferencedFiles } = referencedFiles;
  const spy = vi.spyOn(referencedFiles, "listReferencedFiles").mockImplementationOnce((snapshotPath) => {
    deleteAccount(context, client.user);
    return listReferencedFiles(snapshotPath);
  });
  onTestFinished(() => spy.mockRestore());
  expect(await createBackup(context, outputDirectory)).toEqual({ fileCount: 1, missingPaths: [] });
  expect(openServer(outputDirectory).context.database.prepare("SELECT * FROM questions").all()).toEqual([]);
});

it("backs up the rest and names a file that the data directory has lost", async () => {
  const { context, videoKey, outputDirectory } = await createServerWithData();
  rmSync(join(context.dataDirectory, "media", videoKey));
  expect(await createBackup(context, outputDirectory)).toEqual({ fileCount: 1, missingPaths: [`media/${videoKey}`] });
});

it("refuses a directory that holds files", async () => {
  const outputDirectory = createTemporaryDirectory();
  writeFileSync(join(outputDirectory, "onlevel.sqlite"), "earlier backup");
  await expect(createBackup(createTestServer().context, outputDirectory)).rejects.toThrow("must be new or empty");
});

it("fails on a mistyped DATA_DIRECTORY", async () => {
  const dataDirectory = join(createTemporaryDirectory(), "mistyped");
  const environment = { ...createProductionEnvironment("smtp://127.0.0.1:1"), DATA_DIRECTORY: dataDirectory };

  const { result } = spawnEntryPoint(["src/cli.ts", "create-backup", createTemporaryDirectory()], environment);

  expect(await result).toEqual({ exitCode: 1, output: expect.stringContaining("holds no users and no files") });
});
