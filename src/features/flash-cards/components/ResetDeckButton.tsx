import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useState, type ReactElement } from "react";
import { Dialog } from "../../../components/Dialog";
import { IconButton } from "../../../components/IconButton";
import { formatCount } from "../../../core/formatCount";
import { useFormations } from "../../catalogue/hooks/useFormations";
import { removeCards } from "../core/cardProgress";
import { listDeckCards, type Deck } from "../core/decks";
import { useFlashCards } from "../hooks/useFlashCards";

/** Resets the whole deck, including cards that the class filter hides. */
export function ResetDeckButton({ deck }: { deck: Deck }): ReactElement {
  const cards = listDeckCards(deck, useFormations(deck.discipline));
  const { save } = useFlashCards();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function resetDeck(): void {
    setIsDialogOpen(false);
    save(({ progressByCard }) => ({ progressByCard: removeCards(progressByCard, cards) }));
  }

  return (
    <>
      <IconButton
        icon={RotateCcw}
        color="secondary"
        accessibilityLabel={`Reset ${deck.title}`}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        isDestructive
        title={`Reset ${deck.title}?`}
        message={`Your progress on its ${formatCount(cards.length, "card")} is erased. Other decks keep theirs.`}
        confirmLabel="Reset progress"
        onConfirm={resetDeck}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
