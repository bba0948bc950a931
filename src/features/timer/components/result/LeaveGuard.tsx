import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import { Button } from "../../../../components/Button";
import { Dialog } from "../../../../components/Dialog";
import type { SessionActions } from "../../hooks/useSessionActions";

/** Asks before an unsaved result is left, by any route. */
export function LeaveGuard({ isSaved, actions }: { isSaved: boolean; actions: SessionActions }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<Parameters<typeof navigation.dispatch>[0]>();
  usePreventRemove(!isSaved, ({ data }) => setBlockedAction(data.action));

  async function saveAndLeave(): Promise<void> {
    setBlockedAction(undefined);
    if ((await actions.saveSession()) && blockedAction) navigation.dispatch(blockedAction);
  }

  function discardAndLeave(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
    void actions.deleteSession();
  }

  return (
    <Dialog
      isOpen={blockedAction !== undefined}
      title="Save this result?"
      message="Saved results go into your history and trends."
      confirmLabel="Discard"
      isDestructive
      onConfirm={discardAndLeave}
      onClose={() => setBlockedAction(undefined)}
    >
      <Button label="Save and leave" className="-mb-3 mt-2" onPress={() => void saveAndLeave()} />
    </Dialog>
  );
}
