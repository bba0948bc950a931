import type { ReactElement } from "react";
import { View } from "react-native";
import { Screen } from "../../../components/Screen";
import { SegmentedControl, type Option } from "../../../components/SegmentedControl";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { Text } from "../../../components/Text";
import { DISCIPLINE_LABELS, DISCIPLINES } from "../../../core/disciplines";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { ClassFilterChip } from "../../formations/components/ClassFilterChip";
import { MySlotRows } from "../../formations/components/MySlotRows";
import type { CardFront } from "../core/cardLabels";
import { STANDARD_DECKS } from "../core/decks";
import { useFlashCards } from "../hooks/useFlashCards";
import { CardsUnavailable } from "./CardsUnavailable";
import { DeckCard } from "./DeckCard";

const FRONT_OPTIONS: Option<CardFront>[] = [
  { value: "code", label: "Code first" },
  { value: "picture", label: "Picture first" },
];

function DecksSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-11" />
      <SkeletonBlock className="my-3 h-5 w-16" />
      <SkeletonBlock className="h-[106px]" />
      <SkeletonBlock className="h-[106px]" />
      <SkeletonBlock className="my-3 h-5 w-16" />
      <SkeletonBlock className="h-[106px]" />
    </Skeleton>
  );
}

export function FlashCardsScreen(): ReactElement {
  const { formations } = useCatalogue();
  const { status, front, classIdByDiscipline, save, saveClass } = useFlashCards();
  if (status !== "ready" || formations.length === 0) {
    return <CardsUnavailable title="Flash cards" skeleton={<DecksSkeleton />} />;
  }

  return (
    <Screen title="Flash cards">
      <SegmentedControl
        accessibilityLabel="Front of the card"
        options={FRONT_OPTIONS}
        value={front}
        onChange={(value) => save(() => ({ front: value }))}
      />
      {DISCIPLINES.map((discipline) => (
        <View key={discipline} className="gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="subheading" role="heading">
              {DISCIPLINE_LABELS[discipline]}
            </Text>
            <ClassFilterChip
              discipline={discipline}
              classId={classIdByDiscipline[discipline]}
              onChange={(classId) => saveClass(discipline, classId)}
            />
          </View>
          {STANDARD_DECKS.filter((deck) => deck.discipline === discipline).map((deck) => (
            <DeckCard key={deck.id} deck={deck} />
          ))}
        </View>
      ))}
      <MySlotRows />
    </Screen>
  );
}
