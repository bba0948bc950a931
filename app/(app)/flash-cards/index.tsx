import type { ReactElement } from "react";
import { FlashCardsScreen } from "../../../src/features/flash-cards/components/FlashCardsScreen";

export default function FlashCardsRoute(): ReactElement {
  return <FlashCardsScreen />;
}
