import type { Entitlement, Schemas } from "../api/types";
import type { FakeApi } from "./createFakeApi";

type CatalogueResponse = Schemas["CatalogueResponse"];

export function createCatalogueResponse(overrides: Partial<CatalogueResponse> = {}): CatalogueResponse {
  return { items: [], formations: [], classes: [], deletedItemIds: [], cursor: "1", isComplete: true, ...overrides };
}

/** Answers `GET /catalogue` with a complete catalogue, unless `overrides` sets `isComplete`. */
export function serveCatalogue(api: FakeApi, overrides: Partial<CatalogueResponse> = {}): void {
  api.setHandler("GET /catalogue", () => createCatalogueResponse(overrides));
}

export const FREE_ENTITLEMENT: Entitlement = { userId: "user-1", plan: "none", active: false, expiresAt: null };

export const ACTIVE_ENTITLEMENT: Entitlement = {
  userId: "user-1",
  plan: "four_way",
  active: true,
  expiresAt: "2028-01-01T00:00:00.000Z",
};

export function serveEntitlement(api: FakeApi, entitlement: Entitlement): void {
  api.setHandler("GET /entitlement", () => entitlement);
}
