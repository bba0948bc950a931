import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PaywallScreen } from "../../src/features/subscription/components/PaywallScreen";

export default function PaywallRoute(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  return <PaywallScreen itemId={itemId} />;
}
