import { router } from "expo-router";
import type { Discipline } from "../../../api/types";
import { useToast } from "../../../components/Toast";
import { useUserScope } from "../../../composition/UserScopeContext";
import { createTrainingDraw } from "../core/createPracticeDraw";
import { isBlock } from "../core/findConstraintConflict";
import { findFormations } from "../core/rounds";
import { useGetDrawPool } from "./useDrawPool";
import { useSaveDraw } from "./useSaveDraw";

/** Returns a function that saves a draw with one round per block of `blockCodes`, and opens it. It shows any failure. */
export function useCreateTrainingDraw(): (discipline: Discipline, blockCodes: readonly string[]) => void {
  const { getRandomInt } = useUserScope();
  const getDrawPool = useGetDrawPool();
  const { saveDraw, isSaving } = useSaveDraw();
  const showToast = useToast();

  return (discipline, blockCodes) => {
    if (isSaving) return;
    const pool = getDrawPool(discipline);
    if (!pool || !findFormations(blockCodes, pool.formations).some(isBlock)) {
      showToast("These blocks aren't on this phone yet. Connect and try again.");
      return;
    }
    saveDraw(createTrainingDraw(pool, blockCodes, getRandomInt), ({ id }) => router.push(`/draws/${id}`));
  };
}
