import { useState } from "react";
import type { Formation } from "../../../api/types";
import { useUserScope } from "../../../composition/UserScopeContext";
import { getCardKey, gradeCard, type CardProgress, type Grade } from "../core/cardProgress";
import { advanceSession, createStudySession, type StudySession } from "../core/studySession";
import { useFlashCards } from "./useFlashCards";

/** The state before one grade. */
interface UndoEntry {
  session: StudySession<Formation>;
  card: Formation;
  progress: CardProgress | undefined;
}

export interface StudyControls {
  session: StudySession<Formation>;
  /** The number of grades given and not undone. It changes with every card shown, even when one card repeats. */
  gradeCount: number;
  gradeCurrentCard: (grade: Grade) => void;
  undoGrade: () => void;
  restartSession: (cards: readonly Formation[]) => void;
}

/** Each grade is saved at once, so leaving a deck early loses nothing. `initialCards` is read on the first render. */
export function useStudySession(initialCards: readonly Formation[]): StudyControls {
  const { getRandomInt, getCurrentTime } = useUserScope();
  const { progressByCard, save } = useFlashCards();
  const [session, setSession] = useState(() => createStudySession(initialCards, getRandomInt));
  const [undoEntries, setUndoEntries] = useState<UndoEntry[]>([]);

  // The record is read inside the save, because `progressByCard` lags while an earlier save is being written.
  function saveProgress(card: Formation, getProgress: (progress?: CardProgress) => CardProgress | undefined): void {
    const key = getCardKey(card);
    save((record) => ({
      progressByCard: { ...record.progressByCard, [key]: getProgress(record.progressByCard[key]) },
    }));
  }

  function gradeCurrentCard(grade: Grade): void {
    const [card] = session.queue;
    if (!card) return;
    setUndoEntries([...undoEntries, { session, card, progress: progressByCard[getCardKey(card)] }]);
    setSession(advanceSession(session, grade));
    saveProgress(card, (progress) => gradeCard(progress, grade, getCurrentTime()));
  }

  function undoGrade(): void {
    const entry = undoEntries.at(-1);
    if (!entry) return;
    setUndoEntries(undoEntries.slice(0, -1));
    setSession(entry.session);
    saveProgress(entry.card, () => entry.progress);
  }

  function restartSession(cards: readonly Formation[]): void {
    setUndoEntries([]);
    setSession(createStudySession(cards, getRandomInt));
  }

  return { session, gradeCount: undoEntries.length, gradeCurrentCard, undoGrade, restartSession };
}
