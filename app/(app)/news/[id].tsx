import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NewsItemScreen } from "../../../src/features/news/components/NewsItemScreen";

export default function NewsItemRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewsItemScreen key={id} newsItemId={id} />;
}
