import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Formation } from "../../../api/types";
import { Button } from "../../../components/Button";
import { DisableFullScreenBackSwipe } from "../../../components/DisableFullScreenBackSwipe";
import { EmptyState } from "../../../components/EmptyState";
import { goBack } from "../../../components/goBack";
import { IconButton } from "../../../components/IconButton";
import { ProgressBar } from "../../../components/ProgressBar";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useUserScope } from "../../../composition/UserScopeContext";
import type { Deck } from "../core/decks";
import { formatDueDay, summarizeDeck } from "../core/summarizeDeck";
import { useFlashCards } from "../hooks/useFlashCards";
import { useStudySession } from "../hooks/useStudySession";
import { SessionSummary } from "./SessionSummary";
import { StudyCard } from "./StudyCard";

export function StudyScreen({ deck, cards }: { deck: Deck; cards: Formation[] }): ReactElement {
  const { getCurrentTime } = useUserScope();
  const { progressByCard, front } = useFlashCards();
  const { dueCards, daysUntilDue } = summarizeDeck(cards, progressByCard, getCurrentTime());
  const study = useStudySession(deck.codes ? cards : dueCards);
  const { queue, cardCount } = study.session;
  const [card] = queue;
  const undoButton = study.gradeCount > 0 && (
    <IconButton icon={Undo2} accessibilityLabel="Undo last answer" className="-mr-2" onPress={study.undoGrade} />
  );

  if (cardCount === 0) {
    return (
      <Screen title={deck.title}>
        <EmptyState
          title="All caught up"
          message={`You know every card here. The next review is ${formatDueDay(daysUntilDue)}.`}
          action={{ label: "Study anyway", onPress: () => study.restartSession(cards) }}
        />
      </Screen>
    );
  }

  if (!card) {
    return (
      <Screen title={deck.title} actions={undoButton} footer={<Button label="Done" onPress={goBack} />}>
        <SessionSummary
          session={study.session}
          cards={cards}
          daysUntilDue={daysUntilDue}
          onRestart={study.restartSession}
        />
      </Screen>
    );
  }

  const knownCount = cardCount - queue.length;
  return (
    <Screen isScrollable={false} title={deck.title} actions={undoButton}>
      <DisableFullScreenBackSwipe />
      <View className="flex-row items-center gap-3 px-4 pt-2">
        <ProgressBar accessibilityLabel="Deck progress" progress={knownCount / cardCount} className="h-1.5 flex-1" />
        <Text variant="caption" color="secondary" isTabular>{`${knownCount + 1} of ${cardCount}`}</Text>
      </View>
      <StudyCard formation={card} front={front} gradeCount={study.gradeCount} onGrade={study.gradeCurrentCard} />
    </Screen>
  );
}
