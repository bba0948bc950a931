import type { ReactElement } from "react";
import { Dialog } from "../../../../components/Dialog";
import { Notice } from "../../../../components/Notice";
import { useUserScope } from "../../../../composition/UserScopeContext";
import { formatSequence } from "../../../../core/codeSequence";
import { describeConflict } from "../../core/describeConflict";
import { replaceRound } from "../../core/drawHistory";
import { createDrawRules } from "../../core/drawPool";
import { redrawRound } from "../../core/redrawRound";
import { getRoundLabel } from "../../core/rounds";
import { useUpdateDraws } from "../../hooks/useUpdateDraws";
import type { RoundOverlayProps } from "./EditRoundSheet";

export function RedrawRoundDialog({ round, pool, onClose }: RoundOverlayProps): ReactElement {
  const { draw, roundIndex } = round;
  const { getRandomInt } = useUserScope();
  const { updateDraws, isSaving, errorMessage } = useUpdateDraws();
  const rules = createDrawRules(pool, draw.classId, draw.constraints);
  // The class can have changed since the draw was made.
  const conflict = describeConflict(rules, draw.className);
  const problem = conflict ?? errorMessage;

  const saveNewRound = (): void => {
    const codes = redrawRound({ ...rules, rounds: draw.rounds, roundIndex }, getRandomInt);
    updateDraws((history) => replaceRound(history, round, codes), onClose);
  };

  return (
    <Dialog
      isOpen
      title={`Redraw ${getRoundLabel(draw, roundIndex).toLowerCase()}?`}
      message={`${formatSequence(draw.rounds[roundIndex] ?? [])} will be replaced. The other rounds stay as they are.`}
      confirmLabel={conflict === undefined ? "Redraw round" : "OK"}
      isConfirming={isSaving}
      onConfirm={conflict === undefined ? saveNewRound : onClose}
      onClose={onClose}
    >
      {problem !== undefined && <Notice tone="danger" message={problem} />}
    </Dialog>
  );
}
