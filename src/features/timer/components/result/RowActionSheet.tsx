import Ban from "lucide-react-native/icons/ban";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { ActionSheet, type SheetAction } from "../../../../components/ActionSheet";
import { getRowTitle, getStepLabel } from "../../core/labels";
import type { ResultRow } from "../../core/listResultRows";
import { OMISSION_PENALTY } from "../../core/scoring";
import { addOmission, deleteTap, removeOmission, toggleBust } from "../../core/sessionEdits";
import type { TimerSession } from "../../core/TimerSession";

interface RowActionSheetProps {
  isOpen: boolean;
  session: TimerSession;
  row: ResultRow;
  onEdit: (editedSession: TimerSession) => void;
  onClose: () => void;
}

function listActions({ session, row, onEdit }: RowActionSheetProps): SheetAction[] {
  const { tapIndex } = row;
  if (row.kind === "omission") {
    return [{ title: "Remove omission", icon: Undo2, onPress: () => onEdit(removeOmission(session, tapIndex)) }];
  }
  return [
    {
      title: row.isBust ? "Remove bust" : "Mark as bust",
      subtitle: row.isBust ? "The point counts again" : "The point doesn't count",
      icon: row.isBust ? Undo2 : Ban,
      onPress: () => onEdit(toggleBust(session, tapIndex)),
    },
    {
      title: "Mark an omission",
      subtitle: `${getStepLabel(row) ?? "A formation"} was skipped, so this tap is the next formation. Costs ${OMISSION_PENALTY}.`,
      icon: SkipForward,
      onPress: () => onEdit(addOmission(session, tapIndex)),
    },
    {
      title: "Delete tap",
      subtitle: "For a tap made by mistake",
      icon: Trash,
      isDestructive: true,
      onPress: () => onEdit(deleteTap(session, tapIndex)),
    },
  ];
}

export function RowActionSheet(props: RowActionSheetProps): ReactElement {
  const { isOpen, row, onClose } = props;
  return <ActionSheet isOpen={isOpen} title={getRowTitle(row)} actions={listActions(props)} onClose={onClose} />;
}
