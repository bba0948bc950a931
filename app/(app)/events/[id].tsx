import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EventScreen } from "../../../src/features/news/components/EventScreen";

export default function EventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventScreen key={id} eventId={id} />;
}
