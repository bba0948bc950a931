import type { BillingService } from "../../../ports/BillingService";
import { createTestPhone } from "../../../testing/createTestPhone";
import {
  ACTIVE_ENTITLEMENT,
  FREE_ENTITLEMENT,
  serveCatalogue,
  serveEntitlement,
} from "../../../testing/serveCatalogue";

export const PROOF = "proof-1";

function createBillingMock(): jest.Mocked<BillingService> {
  return {
    getPlans: jest.fn().mockResolvedValue([
      { plan: "four_way", price: "39,99 €" },
      { plan: "eight_way", price: "44,99 €" },
    ]),
    purchase: jest.fn().mockResolvedValue({ status: "purchased", proof: PROOF }),
    restore: jest.fn().mockResolvedValue([]),
    getEntitlement: jest.fn().mockResolvedValue({ status: "none" }),
  };
}

/** A free user's phone, with a store that sells both plans and a server that accepts any proof. */
export function createBillingPhone() {
  const billing = createBillingMock();
  const phone = createTestPhone({ billing });
  const acceptProofs = () =>
    phone.api.setHandler("POST /purchases", () => {
      serveEntitlement(phone.api, ACTIVE_ENTITLEMENT);
      return ACTIVE_ENTITLEMENT;
    });
  serveCatalogue(phone.api);
  serveEntitlement(phone.api, FREE_ENTITLEMENT);
  acceptProofs();

  return {
    ...phone,
    billing,
    acceptProofs,
    listSentProofs: () => phone.api.requests.filter(({ path }) => path === "/purchases").map(({ body }) => body),
    /** Makes the next purchase succeed in the store just as the phone loses its network. */
    disconnectDuringPayment: () =>
      billing.purchase.mockImplementationOnce(async () => {
        phone.setNetwork("offline");
        return { status: "purchased", proof: PROOF };
      }),
  };
}
