import type { ReactElement } from "react";
import { useColorScheme } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ListRow } from "../src/components/ListRow";
import { RowGroup } from "../src/components/RowGroup";
import { Sheet } from "../src/components/Sheet";
import { PLAN_LABELS } from "../src/core/entitlement/plans";
import { ThemeScope } from "../src/theme/ThemeScope";
import type { FakeBilling, PaymentChoice } from "./FakeBilling";
import { FakeSubscriptionsSheet } from "./FakeSubscriptionsSheet";

const PAYMENT_CHOICES: { choice: PaymentChoice; title: string; subtitle: string }[] = [
  { choice: "pay", title: "Pay", subtitle: "Grants a year. No money moves." },
  { choice: "leave_pending", title: "Leave pending", subtitle: "Approve it in Account, Manage subscription" },
  { choice: "refuse", title: "Decline", subtitle: "The card is refused" },
  { choice: "fail", title: "Fail", subtitle: "The store returns an error" },
  { choice: "cancel", title: "Cancel", subtitle: "The user closes the sheet" },
];

/** Appears only where a real store would: as the payment sheet, and behind Manage subscription. */
export function FakeStoreOverlay({ billing }: { billing: FakeBilling }): ReactElement | null {
  const sheet = useStore(billing.sheetStore);
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  if (!sheet) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ position: "absolute", inset: 0 }}>
      <ThemeScope scheme={scheme}>
        {sheet.type === "payment" ? (
          <Sheet isOpen title={`Fake store: ${PLAN_LABELS[sheet.plan]}`} onClose={() => sheet.choose("cancel")}>
            <RowGroup>
              {PAYMENT_CHOICES.map(({ choice, ...row }) => (
                <ListRow key={choice} {...row} onPress={() => sheet.choose(choice)} />
              ))}
            </RowGroup>
          </Sheet>
        ) : (
          <FakeSubscriptionsSheet billing={billing} purchases={sheet.purchases} />
        )}
      </ThemeScope>
    </SafeAreaProvider>
  );
}
