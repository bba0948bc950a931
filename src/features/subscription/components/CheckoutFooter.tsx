import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { PLAN_LABELS, type Plan } from "../../../core/entitlement/plans";
import type { Checkout } from "../hooks/useCheckout";

interface CheckoutFooterProps {
  checkout: Checkout;
  plan: Plan;
  price: string | undefined;
}

function BlockedActions({ checkout: { blocker, runningAction, runAction } }: { checkout: Checkout }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={blocker === "offline" || blocker === "prices_failed" ? "Retry" : "Check again"}
        variant="secondary"
        isLoading={runningAction === "check"}
        onPress={() => runAction({ type: "check" })}
        className="grow"
      />
      {blocker === "unavailable" && (
        <Button label="Ask the coaches" onPress={() => router.push("/ask/new")} className="grow" />
      )}
    </View>
  );
}

export function CheckoutFooter({ checkout, plan, price }: CheckoutFooterProps): ReactElement {
  const { blocker, notice, runningAction, runAction } = checkout;
  return (
    <>
      {notice && <Notice {...notice} />}
      {blocker ? (
        <BlockedActions checkout={checkout} />
      ) : (
        <>
          <Button
            label={`Buy ${PLAN_LABELS[plan]}${price === undefined ? "" : ` · ${price}`}`}
            isDisabled={price === undefined}
            isLoading={runningAction === "buy"}
            onPress={() => runAction({ type: "buy", plan })}
          />
          <Button
            label="Restore purchases"
            variant="plain"
            isLoading={runningAction === "restore"}
            onPress={() => runAction({ type: "restore" })}
            className="-my-1.5"
          />
        </>
      )}
    </>
  );
}
