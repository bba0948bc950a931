import { router } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useCatalogueItem } from "../../catalogue/hooks/useCatalogueItem";
import { PLAN_LABELS, PLANS } from "../core/plans";
import { useCanAccessItem } from "../hooks/useCanAccessItem";
import { useEntitlement } from "../hooks/useEntitlement";
import { PaywallItem } from "./PaywallItem";
import { PlanBenefits } from "./PlanBenefits";

export function PaywallScreen({ itemId }: { itemId?: string }): ReactElement {
  const { item } = useCatalogueItem(itemId);
  const { hasAccess, refresh } = useEntitlement();
  const canAccessItem = useCanAccessItem();
  const [isChecked, setIsChecked] = useState(false);
  const unlockedItemId = isChecked && item && canAccessItem(item) ? item.id : undefined;

  // The saved answer can be wrong either way: a plan may have been granted since, or a 403 may have led here.
  useEffect(() => void refresh().then(() => setIsChecked(true)), [refresh]);
  useEffect(() => {
    if (unlockedItemId !== undefined) router.replace(`/item/${encodeURIComponent(unlockedItemId)}`);
  }, [unlockedItemId]);

  return (
    <Screen title="Subscription" onRefresh={refresh}>
      {item && <PaywallItem item={item} />}
      <View className="gap-1">
        <Text variant="title" role="heading">
          Unlock the whole library
        </Text>
        <Text color="secondary">Both plans unlock the same 4-way and 8-way content.</Text>
      </View>
      <PlanBenefits />
      <View className="flex-row gap-3">
        {PLANS.map((plan) => (
          <Card key={plan} className="flex-1 gap-0.5 p-4">
            <Text variant="subheading">{PLAN_LABELS[plan]}</Text>
            <Text variant="caption" color="secondary">
              Renews yearly
            </Text>
          </Card>
        ))}
      </View>
      {isChecked && hasAccess ? (
        <Notice tone="accent" message="Your subscription is active, and everything is unlocked." />
      ) : (
        <Notice message="Buying in the app is unavailable. The coaches can add a plan to your account." />
      )}
    </Screen>
  );
}
