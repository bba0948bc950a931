import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { PLAN_LABELS, type Plan } from "../../../core/entitlement/plans";
import type { Checkout } from "../hooks/useCheckout";

interface CheckoutFooterProps {
  checkout: Checkout;
  plan: Plan;
  price: string | undefined;
}

export function CheckoutFooter({ checkout, plan, price }: CheckoutFooterProps): ReactElement {
  const { blocker, notice, runningAction, runAction } = checkout;
  const isAwaitingChange = blocker !== "offline" && blocker !== "prices_failed";
  return (
    <>
      {notice && <Notice {...notice} />}
      {blocker ? (
        <Button
          label={isAwaitingChange ? "Check again" : "Retry"}
          variant="secondary"
          isLoading={runningAction === "check"}
          onPress={() => runAction({ type: "check" })}
        />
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
