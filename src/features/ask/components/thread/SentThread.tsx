import { router } from "expo-router";
import { Fragment, useRef, useState, type ReactElement } from "react";
import { ScrollView, type LayoutChangeEvent } from "react-native";
import { Button } from "../../../../components/Button";
import { Screen } from "../../../../components/Screen";
import { Text } from "../../../../components/Text";
import { usePullToRefresh } from "../../../../components/usePullToRefresh";
import { EnlargeableImage } from "../../../media/components/EnlargeableImage";
import { useReplies } from "../../api/threadQueries";
import { describeDelivery, type OutboxSnapshot } from "../../core/describeDelivery";
import { findFollowUpDelivery } from "../../core/threads";
import type { Question } from "../../core/types";
import { useMarkRepliesRead } from "../../hooks/useMarkRepliesRead";
import { AttachmentCard } from "../AttachmentCard";
import { StatusBadge } from "../StatusBadge";
import { DeliveryActions } from "./DeliveryActions";
import { FollowUpForm } from "./FollowUpForm";
import { MessageBubble } from "./MessageBubble";
import { RepliesStatus } from "./RepliesStatus";

const GUTTER = 16;

interface SentThreadProps {
  question: Question;
  outbox: OutboxSnapshot;
  refreshQuestion: () => Promise<unknown>;
}

function ClosedThreadFooter(): ReactElement {
  return (
    <>
      <Text variant="caption" color="secondary" className="text-center">
        The coaches have closed this thread.
      </Text>
      <Button label="Ask a new question" variant="secondary" onPress={() => router.push("/ask/new")} />
    </>
  );
}

export function SentThread({ question, outbox, refreshQuestion }: SentThreadProps): ReactElement {
  const query = useReplies(question.id);
  const replies = query.data ?? [];
  useMarkRepliesRead(question.id, replies);
  const refreshControl = usePullToRefresh(() => Promise.all([refreshQuestion(), query.refetch()]));
  const scrollRef = useRef<ScrollView>(null);
  const [editedEntryId, setEditedEntryId] = useState<string>();

  const unsentEntries = outbox.entries.filter(
    (entry) =>
      entry.kind === "followUp" && entry.questionId === question.id && !replies.some(({ id }) => id === entry.id),
  );
  const editedEntry = unsentEntries.find(({ id, failure }) => id === editedEntryId && failure);
  const isClosed = question.status === "closed" || unsentEntries.some(({ failure }) => failure === "thread_closed");

  // The top of the newest message, not the end of the thread, so that a long answer is read from its start.
  const newestMessageId = (unsentEntries.at(-1) ?? replies.at(-1))?.id;
  const scrollToMessage = ({ nativeEvent }: LayoutChangeEvent): void =>
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - GUTTER, animated: false });
  const renderMessage = (message: { id: string; body: string; createdAt: string }): ReactElement => (
    <MessageBubble
      key={message.id}
      message={message}
      currentTime={outbox.currentTime}
      onLayout={message.id === newestMessageId ? scrollToMessage : undefined}
    />
  );

  return (
    <Screen
      title="Question"
      subtitle={question.subject}
      isScrollable={false}
      actions={<StatusBadge status={findFollowUpDelivery(question.id, outbox)?.status ?? question.status} />}
      footer={
        isClosed ? (
          <ClosedThreadFooter />
        ) : (
          <FollowUpForm key={editedEntry?.id} questionId={question.id} editedEntry={editedEntry} />
        )
      }
    >
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: GUTTER, padding: GUTTER }}
      >
        <AttachmentCard attachment={question} />
        <MessageBubble
          message={question}
          currentTime={outbox.currentTime}
          photo={
            question.photoKey && (
              <EnlargeableImage
                mediaKey={question.photoKey}
                accessibilityLabel="Your photo"
                caption={question.subject}
              />
            )
          }
        />
        {replies.map(renderMessage)}
        <RepliesStatus question={question} query={query} hasUnsentFollowUp={unsentEntries.length > 0} />
        {unsentEntries.map((entry) => (
          <Fragment key={entry.id}>
            {renderMessage({ ...entry, createdAt: entry.queuedAt })}
            <DeliveryActions
              entry={entry}
              delivery={describeDelivery(entry, outbox)}
              onEdit={isClosed ? undefined : () => setEditedEntryId(entry.id)}
            />
          </Fragment>
        ))}
      </ScrollView>
    </Screen>
  );
}
