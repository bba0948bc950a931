import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { useFormations } from "../../catalogue/hooks/useFormations";
import type { Deck } from "../core/decks";
import { useDeckCards } from "../hooks/useDeckCards";
import { useFlashCards } from "../hooks/useFlashCards";
import { CardsUnavailable } from "./CardsUnavailable";
import { StudyScreen } from "./StudyScreen";

const SKELETON_HEIGHT_RATIO = 0.64;

function CardSkeleton(): ReactElement {
  const height = useWindowDimensions().height * SKELETON_HEIGHT_RATIO;
  return (
    <Skeleton>
      <SkeletonBlock className="h-1.5" />
      <View style={{ height }}>
        <SkeletonBlock className="flex-1" />
      </View>
      <SkeletonBlock className="h-12" />
    </Skeleton>
  );
}

export function DeckScreen({ deck }: { deck: Deck }): ReactElement {
  const formations = useFormations(deck.discipline);
  const cards = useDeckCards(deck);
  const { status, saveClass } = useFlashCards();

  if (status !== "ready" || formations.length === 0) {
    return <CardsUnavailable title={deck.title} skeleton={<CardSkeleton />} />;
  }
  if (cards.length > 0) return <StudyScreen deck={deck} cards={cards} />;
  return (
    <Screen title={deck.title}>
      {deck.codes ? (
        <EmptyState
          title="No cards in this deck"
          message="Its codes are not in the dive pool."
          action={{ label: "Choose a deck", onPress: () => router.dismissTo("/flash-cards") }}
        />
      ) : (
        <EmptyState
          title="No cards in your class"
          message="The class you chose draws none of these formations."
          action={{ label: "Study all classes", onPress: () => saveClass(deck.discipline, undefined) }}
        />
      )}
    </Screen>
  );
}
