import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Formation } from "../../../api/types";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { RowGroup } from "../../../components/RowGroup";
import { SectionHeader } from "../../../components/SectionHeader";
import { Text } from "../../../components/Text";
import { FormationRow } from "../../formations/components/FormationRow";
import type { StudySession } from "../core/studySession";
import { formatDueDay } from "../core/summarizeDeck";

interface SessionSummaryProps {
  session: StudySession<Formation>;
  /** The whole deck, of which the session may have covered only the due cards. */
  cards: Formation[];
  daysUntilDue: number;
  onRestart: (cards: Formation[]) => void;
}

export function SessionSummary({ session, cards, daysUntilDue, onRestart }: SessionSummaryProps): ReactElement {
  const { cardCount, missedCards } = session;
  const figures = [
    { label: "Studied", count: cardCount },
    { label: "First try", count: cardCount - missedCards.length },
    { label: "Missed", count: missedCards.length },
  ];
  return (
    <>
      <View className="items-center gap-1 pt-2">
        <View className="mb-2 size-16 items-center justify-center rounded-full bg-accent-soft">
          <Icon icon={Check} size={32} color="accent" />
        </View>
        <Text variant="title" role="heading">
          Deck complete
        </Text>
        <Text color="secondary" className="text-center">{`The next review is ${formatDueDay(daysUntilDue)}.`}</Text>
      </View>
      <Card className="flex-row py-3">
        {figures.map(({ label, count }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${count}`} className="flex-1 items-center">
            <Text variant="display" isTabular className="text-[32px] leading-[38px]">
              {count}
            </Text>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
          </View>
        ))}
      </Card>
      {missedCards.length > 0 && (
        <>
          <SectionHeader title="Missed" action={{ label: "Study these", onPress: () => onRestart(missedCards) }} />
          <RowGroup>
            {missedCards.map((card) => (
              <FormationRow key={card.code} formation={card} />
            ))}
          </RowGroup>
        </>
      )}
      <Button variant="secondary" label="Study the whole deck again" onPress={() => onRestart(cards)} />
    </>
  );
}
