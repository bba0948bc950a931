import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ComposeScreen } from "../../../src/features/ask/components/ComposeScreen";
import { parseAttachment, type AttachmentParameters } from "../../../src/features/ask/core/parseAttachment";

export default function ComposeRoute(): ReactElement {
  const { editedEntryId, ...parameters } = useLocalSearchParams<AttachmentParameters & { editedEntryId?: string }>();
  return <ComposeScreen attachment={parseAttachment(parameters)} editedEntryId={editedEntryId} />;
}
