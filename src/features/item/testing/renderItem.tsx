import type { ContentItem } from "../../../api/types";
import { createPreferencesStore, type Preferences } from "../../../services/createPreferencesStore";
import { createTestFormation } from "../../../testing/createTestFormation";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { FREE_ENTITLEMENT, serveCatalogue, serveEntitlement } from "../../../testing/serveCatalogue";
import { ItemScreen } from "../components/ItemScreen";

const TEST_FORMATIONS = [createTestFormation("M", "Star"), createTestFormation("6", "Stardian")];

/** Opens `item` as a free user and returns the phone. */
export async function renderItem(
  item: ContentItem,
  { otherItems = [], preferences = {} }: { otherItems?: ContentItem[]; preferences?: Partial<Preferences> } = {},
) {
  const phone = createTestPhone();
  serveCatalogue(phone.api, { items: [item, ...otherItems], formations: TEST_FORMATIONS });
  serveEntitlement(phone.api, FREE_ENTITLEMENT);
  const scope = await phone.launchSignedIn();
  await scope.getService(createPreferencesStore).update((defaults) => ({ ...defaults, ...preferences }));
  await renderScreen(<ItemScreen itemId={item.id} />, scope);
  return phone;
}
