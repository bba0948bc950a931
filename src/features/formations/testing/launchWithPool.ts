import type { CompetitionClass, ContentItem } from "../../../api/types";
import { STAR, SWITCHING_BLOCK } from "../../../core/formations/testing/testFormations";
import { createPreferencesStore, type Preferences } from "../../../services/createPreferencesStore";
import { createTestFormation } from "../../../testing/createTestFormation";
import { createTestPhone } from "../../../testing/createTestPhone";
import { FREE_ENTITLEMENT, serveCatalogue, serveEntitlement } from "../../../testing/serveCatalogue";

const FORMATIONS = [
  createTestFormation("A", "Unipod"),
  { ...createTestFormation("M"), ...STAR },
  { ...createTestFormation("3"), ...SWITCHING_BLOCK },
  createTestFormation("6", "Stardian"),
  createTestFormation("A", "Caterpillar", "8way"),
];

const CLASS_FIELDS = { discipline: "4way", edition: "2026", minPoints: 3 } as const;
const CLASSES: CompetitionClass[] = [
  { ...CLASS_FIELDS, id: "open", name: "Open", formationCodes: ["A", "M", "3", "6"] },
  { ...CLASS_FIELDS, id: "rookie", name: "Rookie", formationCodes: ["A", "M"] },
];

export interface PoolOptions {
  items?: ContentItem[];
  preferences?: Partial<Preferences>;
}

/** Signs a free user in to a small pool. The random source keeps cards in code order. */
export async function launchWithPool({ items = [], preferences = {} }: PoolOptions = {}) {
  const phone = createTestPhone({ getRandomInt: (exclusiveMax) => exclusiveMax - 1 });
  serveCatalogue(phone.api, { formations: FORMATIONS, classes: CLASSES, items });
  serveEntitlement(phone.api, FREE_ENTITLEMENT);
  const scope = await phone.launchSignedIn();
  await scope.getService(createPreferencesStore).update((defaults) => ({ ...defaults, ...preferences }));
  return { phone, scope };
}
