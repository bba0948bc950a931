import type { Formation } from "../../../api/types";
import { useClassFormations } from "../../formations/hooks/useClassFormations";
import { listDeckCards, type Deck } from "../core/decks";
import { useFlashCards } from "./useFlashCards";

/** The deck's cards within the user's class filter. */
export function useDeckCards(deck: Deck): Formation[] {
  const { classIdByDiscipline } = useFlashCards();
  const classId = deck.codes ? undefined : classIdByDiscipline[deck.discipline];
  return listDeckCards(deck, useClassFormations(deck.discipline, classId));
}
