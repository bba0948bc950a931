import { findOrCreateUser } from "../src/features/auth/userQueries";
import { saveItem } from "../src/features/catalogue/itemStore";
import { grantPlan } from "../src/features/entitlement/planGrants";
import { saveDivePool } from "../src/features/formations/divePoolStore";
import { createDivePool, createItemRecord, createVideoRecord, storeTestFile } from "../src/testing/contentFixtures";
import { ATHLETE_EMAIL, type Simulation } from "./Simulation";

const ARTICLE_COUNT = 12;

export async function publishVideo({ server, random, stepIndex }: Simulation): Promise<void> {
  const context = server.getContext();
  const sizeBytes = 1_000 + random.getInt(200_000);
  const mediaKey = await storeTestFile(context, "mp4", Buffer.alloc(sizeBytes));
  const posterKey = await storeTestFile(context, "jpg");
  const renditions = [{ quality: "standard" as const, mediaKey, sizeBytes }];
  await saveItem(context, createVideoRecord(mediaKey, { id: `video-${stepIndex}`, renditions, posterKey }));
}

/** Publishes, edits, schedules, locks or withdraws one of a few articles. */
export async function changeArticle({ server, random, stepIndex }: Simulation): Promise<void> {
  const context = server.getContext();
  const article = createItemRecord({
    id: `article-${random.getInt(ARTICLE_COUNT)}`,
    body: `Version ${stepIndex}`,
    free: random.pickElement([true, false]),
    status: random.pickElement(["published", "published", "withdrawn"] as const),
    publishedAt: new Date(context.getCurrentTime().getTime() + random.pickElement([0, 3_600_000])).toISOString(),
  });
  await saveItem(context, article);
}

/** Unlocks the paid articles until the plan expires. */
export function grantShortPlan({ server }: Simulation): void {
  const context = server.getContext();
  grantPlan(context, { userId: findOrCreateUser(context, ATHLETE_EMAIL).id, plan: "four_way", dayCount: 1 });
}

export function replaceDivePool({ server, stepIndex }: Simulation): void {
  saveDivePool(server.getContext(), createDivePool(`Edition ${stepIndex}`));
}
