import { router } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { useFormations } from "../../catalogue/hooks/useFormations";
import type { Deck } from "../core/decks";
import { useDeckCards } from "../hooks/useDeckCards";
import { useFlashCards } from "../hooks/useFlashCards";
import { CardsUnavailable } from "./CardsUnavailable";
import { StudyScreen } from "./StudyScreen";

export function DeckScreen({ deck }: { deck: Deck }): ReactElement {
  const formations = useFormations(deck.discipline);
  const cards = useDeckCards(deck);
  const { status } = useFlashCards();

  if (status !== "ready" || formations.length === 0) return <CardsUnavailable title={deck.title} />;
  if (cards.length > 0) return <StudyScreen deck={deck} cards={cards} />;
  return (
    <Screen title={deck.title}>
      <EmptyState
        title="No cards in this deck"
        message={deck.codes ? "None of its codes is in the dive pool." : "The class you chose has none of them."}
        action={{ label: "Choose a deck", onPress: () => router.dismissTo("/flash-cards") }}
      />
    </Screen>
  );
}
