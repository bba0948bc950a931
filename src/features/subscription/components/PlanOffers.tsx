import { useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { PLANS, type Plan } from "../../../core/entitlement/plans";
import { usePreferences } from "../../../services/usePreferences";
import { useCheckout } from "../hooks/useCheckout";
import { useEntitlement } from "../hooks/useEntitlement";
import { CheckoutFooter } from "./CheckoutFooter";
import { PaywallItem } from "./PaywallItem";
import { PlanBenefits } from "./PlanBenefits";
import { PlanOption } from "./PlanOption";

/** The Paywall of a user without access. `item` is the locked item that was tapped. */
export function PlanOffers({ item }: { item: ContentItem | undefined }): ReactElement {
  const { entitlement, refresh } = useEntitlement();
  const checkout = useCheckout();
  const [{ discipline }] = usePreferences();
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const previousPlan = PLANS.find((plan) => plan === entitlement?.plan);
  const disciplinePlan = (item?.discipline ?? discipline) === "8way" ? "eight_way" : "four_way";
  const selectedPlan = chosenPlan ?? previousPlan ?? disciplinePlan;
  const getPrice = (plan: Plan): string | undefined => checkout.offers?.find((offer) => offer.plan === plan)?.price;
  // On a short screen both plans must fit above the Buy button.
  const isShortScreen = useWindowDimensions().height < 700;
  const isForSale = checkout.offers?.length !== 0;
  const itemCard = item && <PaywallItem item={item} />;

  return (
    <Screen
      title="Subscription"
      onRefresh={refresh}
      footer={<CheckoutFooter checkout={checkout} plan={selectedPlan} price={getPrice(selectedPlan)} />}
    >
      {!isShortScreen && itemCard}
      <View className="gap-1">
        <Text variant="title" role="heading">
          Unlock the whole library
        </Text>
        <Text color="secondary">Both plans unlock the same 4-way and 8-way content.</Text>
      </View>
      <View role={isForSale ? "radiogroup" : "group"} aria-label="Plan" className="gap-2">
        {PLANS.map((plan) => (
          <PlanOption
            key={plan}
            plan={plan}
            price={getPrice(plan)}
            isLoadingPrice={checkout.isLoadingOffers}
            isSelected={plan === selectedPlan}
            onSelect={isForSale ? () => setChosenPlan(plan) : undefined}
          />
        ))}
      </View>
      {isShortScreen && itemCard}
      <PlanBenefits />
      {isForSale && (
        <Text variant="caption" color="secondary">
          Your store account is charged each year, unless you cancel at least 24 hours before the renewal.
        </Text>
      )}
    </Screen>
  );
}
