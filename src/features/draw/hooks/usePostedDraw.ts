import { useMemo, useState } from "react";
import { useStore } from "zustand";
import type { Discipline, Formation } from "../../../api/types";
import { useUserService } from "../../../composition/UserScopeContext";
import { usePreferences } from "../../../services/usePreferences";
import type { DrawPool } from "../core/drawPool";
import { parseDrawText } from "../core/parseDrawText";
import { reviewPostedDraw, type PostedDrawReview } from "../core/reviewPostedDraw";
import { createDrawDraftStore } from "../createDrawDraftStore";
import { useGetDrawPool } from "./useDrawPool";

interface PostedDraw {
  text: string;
  setText: (text: string) => void;
  discipline: Discipline;
  selectDiscipline: (discipline: Discipline) => void;
  selectClass: (classId: string) => void;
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
  const getDrawPool = useGetDrawPool();

  const preview = useMemo(() => {
    // Both disciplines have the same codes, so either pool finds the heading.
    const namedDiscipline = parseDrawText(text, getDrawPool(preferredDiscipline)?.formations ?? []).discipline;
    const discipline = selectedDiscipline ?? namedDiscipline ?? preferredDiscipline;
    const pool = getDrawPool(discipline);
    if (!pool) return { discipline };
    const selectedClass = pool.classes.find(({ id }) => id === selectedClassId);
    return { discipline, pool, review: reviewPostedDraw(parseDrawText(text, pool.formations), pool, selectedClass) };
  }, [text, getDrawPool, preferredDiscipline, selectedDiscipline, selectedClassId]);

  const setText = (postedText: string): void => draftStore.setState({ postedText });
  return { text, setText, selectDiscipline, selectClass, ...preview };
}
