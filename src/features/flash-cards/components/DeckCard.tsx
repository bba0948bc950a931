import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { ProgressBar } from "../../../components/ProgressBar";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useUserScope } from "../../../composition/UserScopeContext";
import { FormationArtwork } from "../../formations/components/FormationArtwork";
import type { StandardDeck } from "../core/decks";
import { formatDueDay, summarizeDeck } from "../core/summarizeDeck";
import { useDeckCards } from "../hooks/useDeckCards";
import { useFlashCards } from "../hooks/useFlashCards";
import { ResetDeckButton } from "./ResetDeckButton";

export function DeckCard({ deck }: { deck: StandardDeck }): ReactElement {
  const { getCurrentTime } = useUserScope();
  const cards = useDeckCards(deck);
  const { progressByCard } = useFlashCards();
  const { knownCount, seenCount, dueCards, daysUntilDue } = summarizeDeck(cards, progressByCard, getCurrentTime());
  const isEmpty = cards.length === 0;
  const knownText = isEmpty ? "No cards in this class" : `${knownCount} of ${cards.length} known`;
  const dueText = dueCards.length > 0 ? `${dueCards.length} to study` : `Next review ${formatDueDay(daysUntilDue)}`;

  return (
    <Card>
      <Touchable
        accessibilityLabel={[deck.title, knownText, ...(isEmpty ? [] : [dueText])].join(", ")}
        onPress={() => router.push(`/flash-cards/deck?deckId=${deck.id}`)}
        className="flex-row items-center gap-3 p-3"
      >
        <FormationArtwork discipline={deck.discipline} code={deck.artworkCode} size={80} />
        <View className="flex-1 gap-1">
          <Text variant="subheading" className="pr-7">
            {deck.title}
          </Text>
          {!isEmpty && (
            <>
              <Text variant="captionStrong" color={dueCards.length > 0 ? "accent" : "secondary"}>
                {dueText}
              </Text>
              <ProgressBar accessibilityLabel={`${deck.title} known`} progress={knownCount / cards.length} />
            </>
          )}
          <Text variant="caption" color="secondary" isTabular>
            {knownText}
          </Text>
        </View>
      </Touchable>
      {seenCount > 0 && (
        <View className="absolute right-0.5 top-0.5">
          <ResetDeckButton deck={deck} />
        </View>
      )}
    </Card>
  );
}
