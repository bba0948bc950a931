import { useMemo, useState } from "react";
import { useStore } from "zustand";
import type { Discipline, Formation } from "../../../api/types";
import { useUserService } from "../../../composition/UserScopeContext";
import { usePreferences } from "../../../services/usePreferences";
import { CODE_POOL } from "../core/codePool";
import type { DrawPool } from "../core/drawPool";
import { parseDrawText } from "../core/parseDrawText";
import { reviewPostedDraw, type PostedDrawReview } from "../core/reviewPostedDraw";
import { createDrawDraftStore } from "../createDrawDraftStore";
import { useDrawPool } from "./useDrawPool";

interface PostedDraw {
  text: string;
  setText: (text: string) => void;
  discipline: Discipline;
  selectDiscipline: (discipline: Discipline) => void;
  selectClass: (classId: string) => void;
  /** Answers `review.columnError`. The answer lasts until the text changes. */
  confirmNumbersAreBlocks: () => void;
  /** Both are undefined until the catalogue holds the pool. */
  pool?: DrawPool<Formation>;
  review?: PostedDrawReview;
}

/** The discipline and the class follow the text until the user selects them. */
export function usePostedDraw(): PostedDraw {
  const draftStore = useUserService(createDrawDraftStore);
  const text = useStore(draftStore, (drafts) => drafts.postedText);
  const preferredDiscipline = usePreferences()[0].discipline;
  const [selectedDiscipline, selectDiscipline] = useState<Discipline>();
  const [selectedClassId, selectClass] = useState<string>();
  const [confirmedText, setConfirmedText] = useState<string>();
  const areNumbersBlocks = confirmedText === text;

  // Both disciplines have the same codes, so the text is parsed before its discipline is known.
  const parsed = useMemo(() => parseDrawText(text, CODE_POOL, { areNumbersBlocks }), [text, areNumbersBlocks]);
  const discipline = selectedDiscipline ?? parsed.discipline ?? preferredDiscipline;
  const pool = useDrawPool(discipline);
  const selectedClass = pool?.classes.find(({ id }) => id === selectedClassId);
  const review = useMemo(() => pool && reviewPostedDraw(parsed, pool, selectedClass), [parsed, pool, selectedClass]);

  return {
    text,
    setText: (postedText) => draftStore.setState({ postedText }),
    discipline,
    selectDiscipline,
    selectClass,
    confirmNumbersAreBlocks: () => setConfirmedText(text),
    pool,
    review,
  };
}
