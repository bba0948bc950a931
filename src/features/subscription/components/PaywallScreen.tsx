import { router, useIsFocused } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { StarIllustration } from "../../../components/formations/StarIllustration";
import { goBack } from "../../../components/goBack";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useCatalogueItem } from "../../catalogue/hooks/useCatalogueItem";
import { useCanAccessItem } from "../hooks/useCanAccessItem";
import { useEntitlement } from "../hooks/useEntitlement";
import { PlanBenefits } from "./PlanBenefits";
import { PlanOffers } from "./PlanOffers";
import { SubscriptionCard } from "./SubscriptionCard";

export function PaywallScreen({ itemId }: { itemId?: string }): ReactElement {
  const { item } = useCatalogueItem(itemId);
  const { hasAccess, refresh } = useEntitlement();
  const canAccessItem = useCanAccessItem();
  const [isChecked, setIsChecked] = useState(false);
  // `router.replace` acts on the top screen, which can be a question to the coaches.
  const isFocused = useIsFocused();
  const unlockedItemId = isChecked && isFocused && item && canAccessItem(item) ? item.id : undefined;

  // The saved answer can be wrong either way: a plan may have been granted since, or a 403 may have led here.
  useEffect(() => void refresh().then(() => setIsChecked(true)), [refresh]);
  useEffect(() => {
    if (unlockedItemId !== undefined) router.replace(`/item/${encodeURIComponent(unlockedItemId)}`);
  }, [unlockedItemId]);

  // With an item, the offers stay until it replaces them or the check ends; `buyPlan` sells a subscriber nothing.
  if (!hasAccess || item) return <PlanOffers item={item} />;
  return (
    <Screen title="Subscription" onRefresh={refresh} footer={<Button label="Done" onPress={goBack} />}>
      <View className="items-center gap-1">
        <StarIllustration size={112} />
        <Text variant="title" role="heading" className="mt-2 text-center">
          The library is yours
        </Text>
        <Text color="secondary" className="text-center">
          Your plan covers 4-way and 8-way.
        </Text>
      </View>
      <SubscriptionCard />
      <PlanBenefits />
    </Screen>
  );
}
