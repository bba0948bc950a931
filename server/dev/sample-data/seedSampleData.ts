import { subDays } from "date-fns/subDays";
import type { ServerContext } from "../../src/composition/ServerContext";
import { findOrCreateUser } from "../../src/features/auth/userQueries";
import { isItemDeleted } from "../../src/features/catalogue/deleteItem";
import { EMPTY_ITEM_CONTENT } from "../../src/features/catalogue/itemRecord";
import { findItemRecord, saveItem } from "../../src/features/catalogue/itemStore";
import { getEntitlement } from "../../src/features/entitlement/getEntitlement";
import { grantPlan } from "../../src/features/entitlement/planGrants";
import { LIBRARY_CLIPS } from "./sampleClips";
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

const SAMPLE_ITEMS = [...LIBRARY_CLIPS, ...SAMPLE_EXITS];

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
  for (const { createContent, ageDays, ...description } of SAMPLE_ITEMS) {
    if (findItemRecord(context, description.id) || isItemDeleted(context, description.id)) continue;
    await saveItem(context, {
      ...EMPTY_ITEM_CONTENT,
      ...description,
      ...(await createContent(context)),
      status: "published",
      publishedAt: subDays(context.getCurrentTime(), ageDays).toISOString(),
      sourceFingerprints: {},
      isCoachEdited: false,
    });
  }
}
