import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { openSubscriptionSettings } from "../src/adapters/openSubscriptionSettings";
import { Button } from "../src/components/Button";
import { Card } from "../src/components/Card";
import { ListRow } from "../src/components/ListRow";
import { Notice } from "../src/components/Notice";
import { Sheet } from "../src/components/Sheet";
import { useServices } from "../src/composition/ServicesContext";
import { PLAN_LABELS } from "../src/core/entitlement/plans";
import type { FakeBilling, FakePurchase, StoreAction } from "./FakeBilling";

const ACTIONS_BY_STATUS: Record<FakePurchase["status"], Record<string, StoreAction>> = {
  pending: { Approve: "renew", Decline: "refund" },
  active: { Renew: "renew", Expire: "expire", Refund: "refund" },
  expired: { Renew: "renew" },
  refunded: {},
};

interface FakeSubscriptionsSheetProps {
  billing: FakeBilling;
  purchases: FakePurchase[];
}

export function FakeSubscriptionsSheet({ billing, purchases }: FakeSubscriptionsSheetProps): ReactElement {
  const { connectivity } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function returnToApp(): void {
    billing.sheetStore.setState(null, true);
    // Returning from a real store brings the app to the foreground, which has the same effect.
    void connectivity.retry();
  }

  return (
    <Sheet isOpen title="Fake store: plans" onClose={returnToApp}>
      {purchases.length === 0 && <Notice message="Nothing has been bought on this phone." />}
      {purchases.map(({ proof, plan, status, expiresAt }) => (
        <Card key={proof}>
          <ListRow title={PLAN_LABELS[plan]} subtitle={expiresAt?.slice(0, 10)} value={status} />
          <View className="flex-row flex-wrap gap-2 px-4 pb-4">
            {Object.entries(ACTIONS_BY_STATUS[status]).map(([label, action]) => (
              <Button
                key={label}
                label={label}
                variant="secondary"
                className="grow"
                onPress={() => void billing.applyAction(proof, action).then(returnToApp, () => setHasFailed(true))}
              />
            ))}
          </View>
        </Card>
      ))}
      {hasFailed && <Notice tone="danger" message="The dev server didn't answer." />}
      <Button label="Open the real store's page" variant="plain" onPress={() => void openSubscriptionSettings()} />
    </Sheet>
  );
}
