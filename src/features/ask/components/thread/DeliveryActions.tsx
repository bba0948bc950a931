import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { getErrorMessage } from "../../../../api/getErrorMessage";
import { Button } from "../../../../components/Button";
import { Dialog } from "../../../../components/Dialog";
import { Notice } from "../../../../components/Notice";
import { useToast } from "../../../../components/Toast";
import { useUserService } from "../../../../composition/UserScopeContext";
import type { Delivery } from "../../core/describeDelivery";
import type { OutboxEntry } from "../../core/types";
import { createQuestionOutbox } from "../../createQuestionOutbox";

interface DeliveryActionsProps {
  entry: OutboxEntry;
  delivery: Delivery;
  /** Offered once the message has failed. A queued one may already be on the server, so it cannot be edited. */
  onEdit?: () => void;
  /** Runs before the entry is removed, so that a screen can close while it still has something to show. */
  onDelete?: () => void;
}

/** Why a message has not gone yet, and what the user can do about it. */
export function DeliveryActions({ entry, delivery, onEdit, onDelete }: DeliveryActionsProps): ReactElement {
  const { retryEntry, deleteEntry } = useUserService(createQuestionOutbox);
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const showError = (error: unknown): void => showToast(getErrorMessage(error));
  const retryAction = { label: "Try again", onPress: () => void retryEntry(entry.id).catch(showError) };
  const deleteAction = { label: "Delete", onPress: () => setIsDialogOpen(true) };

  function confirmDeletion(): void {
    setIsDialogOpen(false);
    onDelete?.();
    deleteEntry(entry.id).catch(showError);
  }

  return (
    <View className="gap-2">
      {delivery.status === "failed" ? (
        <>
          <Notice
            tone="danger"
            message={delivery.message}
            action={entry.failure === "attempts_exhausted" ? retryAction : undefined}
          />
          <View className="flex-row gap-2">
            <Button {...deleteAction} variant="secondary" className="flex-1" />
            {onEdit && <Button label="Edit" className="flex-1" onPress={onEdit} />}
          </View>
        </>
      ) : (
        <Notice message={delivery.message} action={delivery.status === "queued" ? deleteAction : undefined} />
      )}
      <Dialog
        isOpen={isDialogOpen && delivery.status !== "sending"}
        isDestructive
        title={entry.kind === "question" ? "Delete this question?" : "Delete this follow-up?"}
        message="It will be removed from this phone and won't be sent."
        confirmLabel={entry.kind === "question" ? "Delete question" : "Delete follow-up"}
        onConfirm={confirmDeletion}
        onClose={() => setIsDialogOpen(false)}
      />
    </View>
  );
}
