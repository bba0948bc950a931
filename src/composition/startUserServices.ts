import { createQuestionOutbox } from "../features/ask/createQuestionOutbox";
import { createCatalogueStore } from "../features/catalogue/createCatalogueStore";
import { createDownloadQueue } from "../features/downloads/createDownloadQueue";
import { createEntitlementStore } from "../features/subscription/createEntitlementStore";
import { createPurchaseQueue } from "../features/subscription/createPurchaseQueue";
import { createPreferencesStore } from "../services/createPreferencesStore";
import type { UserScope, UserServiceFactory } from "./createUserScope";

/** The services that work in the background, whichever screen is open. */
const BACKGROUND_SERVICES: UserServiceFactory<unknown>[] = [
  createPreferencesStore,
  createCatalogueStore,
  createEntitlementStore,
  createDownloadQueue,
  createPurchaseQueue,
  createQuestionOutbox,
];

export function startUserServices(scope: UserScope): void {
  BACKGROUND_SERVICES.forEach((createService) => scope.getService(createService));
}
