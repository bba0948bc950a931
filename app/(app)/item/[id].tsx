import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ItemScreen } from "../../../src/features/item/components/ItemScreen";

export default function ItemRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemScreen key={id} itemId={id} />;
}
