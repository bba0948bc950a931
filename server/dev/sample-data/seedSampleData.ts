import { subDays } from "date-fns/subDays";
import type { ServerContext } from "../../src/composition/ServerContext";
import { findOrCreateUser } from "../../src/features/auth/userQueries";
import { EMPTY_ITEM_CONTENT } from "../../src/features/catalogue/itemRecord";
import { findItemRecord, saveItem } from "../../src/features/catalogue/itemStore";
import { getEntitlement } from "../../src/features/entitlement/getEntitlement";
import { grantPlan } from "../../src/features/entitlement/planGrants";
import { SAMPLE_ARTICLES } from "./sampleArticles";
import { SAMPLE_STILLS, SAMPLE_VIDEOS } from "./sampleClips";
import { SAMPLE_CONTINUITY_PLANS } from "./sampleContinuityPlans";
import { SAMPLE_EXITS } from "./sampleExits";
import { seedCoach } from "./seedCoach";
import { seedEvents } from "./seedEvents";
import { seedNews } from "./seedNews";
import { seedThreads } from "./seedThreads";

const ATHLETE_EMAIL = "athlete@example.com";
const SUBSCRIBER_EMAIL = "subscriber@example.com";

export const TEST_LOGINS: { email: string; description: string }[] = [
  { email: ATHLETE_EMAIL, description: "Free athlete" },
  { email: SUBSCRIBER_EMAIL, description: "Subscriber on the 4-way plan" },
];

/** Newest first. */
const SAMPLE_ITEMS = [...SAMPLE_VIDEOS, ...SAMPLE_ARTICLES, ...SAMPLE_CONTINUITY_PLANS, SAMPLE_STILLS, ...SAMPLE_EXITS];

function seedUsers(context: ServerContext): void {
  findOrCreateUser(context, ATHLETE_EMAIL);
  const { id: userId } = findOrCreateUser(context, SUBSCRIBER_EMAIL);
  if (!getEntitlement(context, userId).active) grantPlan(context, { userId, plan: "four_way", dayCount: 365 });
}

/** Adds the test logins and each sample item that is missing. An existing item keeps its edits. */
export async function seedSampleData(context: ServerContext): Promise<void> {
  seedUsers(context);
  seedCoach(context);
  seedNews(context);
  seedEvents(context);
  seedThreads(context, findOrCreateUser(context, SUBSCRIBER_EMAIL).id);
  for (const [index, { createContent, ...description }] of SAMPLE_ITEMS.entries()) {
    if (findItemRecord(context, description.id)) continue;
    await saveItem(context, {
      ...EMPTY_ITEM_CONTENT,
      ...description,
      ...(await createContent(context)),
      status: "published",
      publishedAt: subDays(context.getCurrentTime(), index + 1).toISOString(),
      sourceFingerprints: {},
      isCoachEdited: false,
    });
  }
}
