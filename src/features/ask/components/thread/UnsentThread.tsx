import { router } from "expo-router";
import type { ReactElement } from "react";
import { goBack } from "../../../../components/goBack";
import { Screen } from "../../../../components/Screen";
import { describeDelivery, type OutboxSnapshot } from "../../core/describeDelivery";
import type { QuestionEntry } from "../../core/types";
import { AttachmentCard } from "../AttachmentCard";
import { LocalPhoto } from "../LocalPhoto";
import { StatusBadge } from "../StatusBadge";
import { DeliveryActions } from "./DeliveryActions";
import { MessageBubble } from "./MessageBubble";

export function UnsentThread({ entry, outbox }: { entry: QuestionEntry; outbox: OutboxSnapshot }): ReactElement {
  const delivery = describeDelivery(entry, outbox);
  return (
    <Screen
      title="Question"
      subtitle={entry.subject}
      actions={<StatusBadge status={delivery.status} />}
      footer={
        <DeliveryActions
          entry={entry}
          delivery={delivery}
          onEdit={() => router.replace(`/ask/new?editedEntryId=${entry.id}`)}
          onDelete={goBack}
        />
      }
    >
      {entry.attachment && <AttachmentCard attachment={entry.attachment} />}
      <MessageBubble
        message={{ ...entry, createdAt: entry.queuedAt }}
        currentTime={outbox.currentTime}
        photo={entry.photoPath && <LocalPhoto path={entry.photoPath} />}
      />
    </Screen>
  );
}
