import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ThreadScreen } from "../../../src/features/ask/components/ThreadScreen";

export default function ThreadRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen key={id} questionId={id} />;
}
