import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { DrawScreen } from "../../../src/features/draw/components/detail/DrawScreen";

export default function DrawRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DrawScreen key={id} drawId={id} />;
}
