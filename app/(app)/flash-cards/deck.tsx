import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NotFoundScreen } from "../../../src/components/NotFoundScreen";
import { DeckScreen } from "../../../src/features/flash-cards/components/DeckScreen";
import { parseDeckLink } from "../../../src/features/flash-cards/core/decks";

export default function DeckRoute(): ReactElement {
  const deck = parseDeckLink(useLocalSearchParams());
  return deck ? <DeckScreen key={JSON.stringify(deck)} deck={deck} /> : <NotFoundScreen />;
}
