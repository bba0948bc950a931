import { useToast } from "../../../components/Toast";
import { useUserScope } from "../../../composition/UserScopeContext";
import { getElement } from "../../../core/formations/getElement";
import type { Draw, NewDraw } from "../core/Draw";
import { addDraw } from "../core/drawHistory";
import { useUpdateDraws } from "./useUpdateDraws";

interface DrawSave {
  /** Adds the draw to the history and makes it the current one. A failure is shown as a toast. */
  saveDraw: (newDraw: NewDraw, onSaved: (draw: Draw) => void) => void;
  isSaving: boolean;
}

export function useSaveDraw(): DrawSave {
  const { createUuid, getCurrentTime } = useUserScope();
  const { updateDraws, isSaving } = useUpdateDraws(useToast());
  return {
    saveDraw: (newDraw, onSaved) => {
      const draw = { ...newDraw, id: createUuid(), createdAt: getCurrentTime().toISOString() };
      updateDraws(
        (history) => addDraw(history, draw),
        ({ draws }) => onSaved(getElement(draws, 0)),
      );
    },
    isSaving,
  };
}
