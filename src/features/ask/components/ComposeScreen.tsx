import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { NotFoundScreen } from "../../../components/NotFoundScreen";
import { TextRowsSkeleton } from "../../../components/QueryContent";
import { Screen } from "../../../components/Screen";
import { useUserService } from "../../../composition/UserScopeContext";
import type { Attachment } from "../core/types";
import { createDraftStore, createOutboxStore } from "../services/stores";
import { QuestionForm } from "./compose/QuestionForm";

interface ComposeScreenProps {
  attachment: Attachment | null;
  /** The id of a failed question in the outbox. */
  editedEntryId?: string;
}

function LoadedComposeScreen({ attachment, editedEntryId }: ComposeScreenProps): ReactElement {
  const outboxStore = useUserService(createOutboxStore);
  // Read once, because sending removes the entry while the form is still on screen.
  const [editedEntry] = useState(() =>
    outboxStore
      .getState()
      .value.filter((entry) => entry.kind === "question")
      .find(({ id, failure }) => id === editedEntryId && failure),
  );
  if (editedEntryId && !editedEntry) return <NotFoundScreen message="The question has been sent or deleted." />;
  return <QuestionForm attachment={attachment} editedEntry={editedEntry} />;
}

export function ComposeScreen(props: ComposeScreenProps): ReactElement {
  const areDraftsLoading = useStore(useUserService(createDraftStore), ({ status }) => status === "loading");
  const isOutboxLoading = useStore(useUserService(createOutboxStore), ({ status }) => status === "loading");
  if (!areDraftsLoading && !isOutboxLoading) return <LoadedComposeScreen {...props} />;
  return (
    <Screen title="New question">
      <TextRowsSkeleton rowCount={2} />
    </Screen>
  );
}
