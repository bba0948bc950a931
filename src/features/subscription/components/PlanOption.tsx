import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Discipline } from "../../../api/types";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { Icon } from "../../../components/Icon";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { PLAN_LABELS, type Plan } from "../../../core/entitlement/plans";
import { useFormations } from "../../catalogue/hooks/useFormations";

const ROW_CLASS = "flex-row items-center gap-3 rounded-card border p-2.5 pr-4";
const DISCIPLINE_BY_PLAN: Record<Plan, Discipline> = { four_way: "4way", eight_way: "8way" };

interface PlanOptionProps {
  plan: Plan;
  price: string | undefined;
  isLoadingPrice: boolean;
  isSelected: boolean;
  /** Undefined when the plan is only described. */
  onSelect: (() => void) | undefined;
}

export function PlanOption({ plan, price, isLoadingPrice, isSelected, onSelect }: PlanOptionProps): ReactElement {
  const star = useFormations(DISCIPLINE_BY_PLAN[plan]).find(({ geometry }) => geometry.first.name === "Star");
  const priceText = price === undefined ? undefined : `${price} a year`;
  const summary = (
    <>
      {star && <FormationDiagram formation={star} size={60} />}
      <View className="min-h-14 flex-1 justify-center pl-1">
        <Text variant="subheading">{PLAN_LABELS[plan]}</Text>
        {isLoadingPrice && (
          <Skeleton>
            <SkeletonBlock className="my-0.5 h-4 w-24" />
          </Skeleton>
        )}
        {priceText && <Text variant="label">{priceText}</Text>}
        <Text variant="caption" color="secondary">
          {onSelect ? "Renews yearly" : "Unlocks every video"}
        </Text>
      </View>
    </>
  );
  if (!onSelect) return <View className={`${ROW_CLASS} border-border bg-surface`}>{summary}</View>;

  return (
    <Touchable
      role="radio"
      accessibilityLabel={[PLAN_LABELS[plan], priceText].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      onPress={onSelect}
      className={`${ROW_CLASS} ${isSelected ? "border-accent bg-accent-soft" : "border-border bg-surface"}`}
    >
      {summary}
      <Icon icon={isSelected ? CircleCheck : Circle} size={24} color={isSelected ? "accent" : "control"} />
    </Touchable>
  );
}
