import type { ReactElement } from "react";
import { View } from "react-native";
import { Notice } from "../../../../components/Notice";
import { RowGroup } from "../../../../components/RowGroup";
import { Text } from "../../../../components/Text";
import { useIosAnnouncement } from "../../../../components/useIosAnnouncement";
import { formatCount } from "../../../../core/formatCount";
import type { PostedDrawReview } from "../../core/reviewPostedDraw";
import { formatRoundCount } from "../../core/rounds";
import { PreviewRound, type ReplaceToken } from "./PreviewRound";

interface DrawPreviewProps {
  review: PostedDrawReview;
  onReplaceToken: ReplaceToken;
}

/** Names the first round to fix, which can be far down the screen. */
function describeProblem([firstLabel, ...otherLabels]: string[]): string {
  const others = otherLabels.length > 0 ? ` and ${formatCount(otherLabels.length, "other round")}` : "";
  return `Fix ${firstLabel}${others} to save`;
}

export function DrawPreview({ review, onReplaceToken }: DrawPreviewProps): ReactElement {
  const { draw, rounds, notes, columnError } = review;
  const invalidLabels = rounds.filter(({ errors }) => errors.length > 0).map(({ label }) => label.toLowerCase());
  const problem = invalidLabels.length > 0 ? describeProblem(invalidLabels) : undefined;
  useIosAnnouncement(problem);
  return (
    <View className="gap-3">
      <View className="gap-0.5">
        <Text variant="subheading" role="heading">
          {draw.name}
        </Text>
        <Text variant="caption" color={problem ? "danger" : "secondary"} aria-live="polite">
          {problem ?? `${draw.className} · ${formatRoundCount(draw)}`}
        </Text>
      </View>
      {problem === undefined && notes.map((note) => <Notice key={note} message={note} />)}
      <RowGroup>
        {rounds.map((round, index) => (
          <PreviewRound
            key={index}
            round={round}
            doubtfulTokens={columnError?.column?.tokens ?? []}
            onReplaceToken={onReplaceToken}
          />
        ))}
      </RowGroup>
    </View>
  );
}
