import type { LucideIcon } from "lucide-react-native";
import { useRef, type ReactElement } from "react";
import { Platform } from "react-native";
import { ListRow } from "./ListRow";
import { RowGroup } from "./RowGroup";
import { Sheet } from "./Sheet";

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. Keep it mounted while it closes, because on iOS the chosen action runs after that. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  const pendingAction = useRef<SheetAction>(undefined);

  const runPendingAction = (): void => {
    pendingAction.current?.onPress();
    pendingAction.current = undefined;
  };
  const selectAction = (action: SheetAction): void => {
    pendingAction.current = action;
    sheet.onClose();
    // iOS cannot present a dialog or the share sheet until this modal has been dismissed.
    if (Platform.OS !== "ios") runPendingAction();
  };

  return (
    <Sheet {...sheet} onDismissed={runPendingAction}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow key={action.title} {...action} trailing={null} onPress={() => selectAction(action)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
