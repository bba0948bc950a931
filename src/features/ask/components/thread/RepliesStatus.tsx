import type { ReactElement } from "react";
import type { CachedQuery } from "../../../../api/useCachedQuery";
import { Notice } from "../../../../components/Notice";
import { Text } from "../../../../components/Text";
import { hasLatestReplies } from "../../core/threads";
import type { Question, Reply } from "../../core/types";
import { MessageSkeleton } from "./MessageSkeleton";

interface RepliesStatusProps {
  question: Question;
  query: CachedQuery<Reply[]>;
  hasUnsentFollowUp: boolean;
}

/** Follows the last reply: says that one is missing from the phone, or that the coaches have yet to answer. */
export function RepliesStatus({ question, query, hasUnsentFollowUp }: RepliesStatusProps): ReactElement | null {
  if (!hasLatestReplies(question, query.data ?? [])) {
    if (query.isLoading || query.isFetching) return <MessageSkeleton fromCoach />;
    return (
      <Notice
        tone="warning"
        message="The latest reply isn't on this phone yet."
        action={{ label: "Retry", onPress: () => void query.refetch() }}
      />
    );
  }
  if (question.status !== "sent" || hasUnsentFollowUp) return null;
  return (
    <Text variant="caption" color="secondary" className="text-center">
      We&apos;ll email you when a coach answers.
    </Text>
  );
}
