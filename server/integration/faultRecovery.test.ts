import { readdirSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import type { UserScope } from "../../src/composition/createUserScope";
import { createOutboxStore } from "../../src/features/ask/services/stores";
import { createCatalogueCache } from "../../src/features/catalogue/createCatalogueCache";
import { createDownloadQueue } from "../../src/features/downloads/createDownloadQueue";
import { getDownloadPath, listDownloadFileNames } from "../../src/features/downloads/services/downloadFiles";
import { getCatalogue } from "../src/features/catalogue/getCatalogue";
import { findItemRecord } from "../src/features/catalogue/itemStore";
import { getPhotoDirectory } from "../src/features/questions/photoFiles";
import { listUserQuestions } from "../src/features/questions/questionQueries";
import { listReplies } from "../src/features/questions/replyQueries";
import { listUncoveredFaults } from "./faultCoverage";
import { deliverAllRequests, runSimulation } from "./runSimulation";
import type { Simulation } from "./Simulation";

const FAULT_COUNT = 250;
/** `FAULT_SEEDS=3,4,5` runs other series. */
const SEEDS = (process.env.FAULT_SEEDS ?? "1,2").split(",").map(Number);

beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "setInterval", "clearInterval"] }));
afterEach(() => void vi.useRealTimers());

function expectUnique(values: string[]) {
  expect(values).toEqual([...new Set(values)]);
}

async function expectCacheEqualsCompleteSync({ server }: Simulation, scope: UserScope) {
  const cached = await createCatalogueCache(scope.storage).read();
  const { items, formations, classes, cursor } = getCatalogue(server.getContext(), {
    since: undefined,
    isEntitled: false,
  });
  const sortById = (list: { id: string }[]) => list.toSorted((first, second) => first.id.localeCompare(second.id));
  expect({ ...cached, items: sortById(cached.items) }).toEqual({ items: sortById(items), formations, classes, cursor });
}

async function expectDownloadsComplete({ phone, server, acknowledged }: Simulation, scope: UserScope) {
  const downloads = await scope.getService(createDownloadQueue).load();
  const itemIds = downloads.map(({ itemId }) => itemId);
  expect(acknowledged.downloadItemIds.size).toBeGreaterThan(5);
  expect(itemIds).toEqual(expect.arrayContaining([...acknowledged.downloadItemIds]));
  expectUnique(itemIds);
  for (const { itemId, state, localPath } of downloads) {
    const sizeBytes = phone.files.get(getDownloadPath(scope.userId, localPath));
    const expectedSizeBytes = findItemRecord(server.getContext(), itemId)?.renditions[0]?.sizeBytes;
    expect({ itemId, state, sizeBytes }).toEqual({ itemId, state: "done", sizeBytes: expectedSizeBytes });
  }
}

async function expectQuestionsStoredOnce({ server, acknowledged }: Simulation, scope: UserScope) {
  const photoDirectory = getPhotoDirectory(server.getContext());
  const questions = listUserQuestions(server.getContext(), scope.userId);
  const photoWidthBySubject: Record<string, number | null> = {};
  for (const { subject, photoKey } of questions) {
    photoWidthBySubject[subject] = photoKey ? (await sharp(join(photoDirectory, photoKey)).metadata()).width : null;
  }
  expect(acknowledged.photoWidthBySubject.size).toBeGreaterThan(5);
  expect(photoWidthBySubject).toMatchObject(Object.fromEntries(acknowledged.photoWidthBySubject));
  expectUnique(questions.map(({ subject }) => subject));
  expect(readdirSync(photoDirectory).sort()).toEqual(questions.flatMap(({ photoKey }) => photoKey ?? []).sort());
}

async function expectFollowUpsStoredOnce({ server, acknowledged }: Simulation, scope: UserScope) {
  const context = server.getContext();
  const replies = listUserQuestions(context, scope.userId).flatMap(({ id }) => listReplies(context, id));
  const bodies = replies.map(({ body }) => body);
  expect(acknowledged.followUpBodies.length).toBeGreaterThan(2);
  expect(bodies).toEqual(expect.arrayContaining(acknowledged.followUpBodies));
  expectUnique(bodies);
  expect(await scope.getService(createOutboxStore).load()).toEqual([]);
}

async function expectNoOrphanFilesAfterLaunch(simulation: Simulation) {
  const { phone } = simulation;
  await phone.launch();
  await deliverAllRequests(simulation);
  const scope = phone.services.userScopeStore.getState()!;
  const fileNames = listDownloadFileNames(await scope.getService(createDownloadQueue).load());
  const usedPaths = fileNames.map((fileName) => getDownloadPath(scope.userId, fileName));
  expect([...phone.files.keys()].filter((path) => !usedPaths.includes(path))).toEqual([]);
}

test.each(SEEDS)(`loses and duplicates nothing through ${FAULT_COUNT} random faults (seed %i)`, async (seed) => {
  const simulation = await runSimulation(seed, FAULT_COUNT);
  const scope = simulation.phone.services.userScopeStore.getState()!;

  await expectCacheEqualsCompleteSync(simulation, scope);
  await expectDownloadsComplete(simulation, scope);
  await expectQuestionsStoredOnce(simulation, scope);
  await expectFollowUpsStoredOnce(simulation, scope);
  await expectNoOrphanFilesAfterLaunch(simulation);
  expect(simulation.phone.reportedErrors).toEqual([]);
  expect(listUncoveredFaults(simulation.firedFaults)).toEqual([]);
});
