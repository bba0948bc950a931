import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { RehearseScreen } from "../../src/features/rehearse/components/RehearseScreen";
import type { RehearsalParameters } from "../../src/features/rehearse/core/parseRehearsalParameters";

export default function RehearseRoute(): ReactElement {
  return <RehearseScreen parameters={useLocalSearchParams<RehearsalParameters>()} />;
}
