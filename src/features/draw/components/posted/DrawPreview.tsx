import type { ReactElement } from "react";
import { View } from "react-native";
import { Notice } from "../../../../components/Notice";
import { RowGroup } from "../../../../components/RowGroup";
import { Text } from "../../../../components/Text";
import { formatCount } from "../../../../core/formatCount";
import type { PostedDrawReview } from "../../core/reviewPostedDraw";
import { formatRoundCount } from "../../core/rounds";
import { PreviewRound, type ReplaceToken } from "./PreviewRound";

interface DrawPreviewProps {
  review: PostedDrawReview;
  onReplaceToken: ReplaceToken;
}

export function DrawPreview({ review: { draw, rounds, notes }, onReplaceToken }: DrawPreviewProps): ReactElement {
  const errorCount = rounds.flatMap(({ errors }) => errors).length;
  return (
    <View className="gap-3">
      <View className="gap-0.5">
        <Text variant="subheading" role="heading">
          {draw.name}
        </Text>
        <Text variant="caption" color={errorCount > 0 ? "danger" : "secondary"} aria-live="polite">
          {errorCount > 0
            ? `Fix ${formatCount(errorCount, "problem")} to save`
            : `${draw.className} · ${formatRoundCount(draw)}`}
        </Text>
      </View>
      {notes.map((note) => (
        <Notice key={note} message={note} />
      ))}
      <RowGroup>
        {rounds.map((round, index) => (
          <PreviewRound key={index} round={round} onReplaceToken={onReplaceToken} />
        ))}
      </RowGroup>
    </View>
  );
}
