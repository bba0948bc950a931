import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "../../../../components/Button";
import { Card } from "../../../../components/Card";
import { DisciplineToggle } from "../../../../components/DisciplineToggle";
import { Screen } from "../../../../components/Screen";
import { PoolUnavailable } from "../../../formations/components/PoolUnavailable";
import type { NewDraw } from "../../core/Draw";
import { removeTokens, replaceToken } from "../../core/editDrawText";
import { createRoundHref } from "../../drawRoutes";
import { usePostedDraw } from "../../hooks/usePostedDraw";
import { useSaveDraw } from "../../hooks/useSaveDraw";
import { ClassRow } from "../ClassRow";
import { PostedDrawSkeleton } from "../skeletons";
import { ColumnQuestion } from "./ColumnQuestion";
import { DrawPreview } from "./DrawPreview";
import { DrawTextInput } from "./DrawTextInput";
import { RehearseFooter } from "./RehearseFooter";

const TITLE = "Paste a draw";

export function PostedDrawScreen(): ReactElement {
  const { text, setText, discipline, selectDiscipline, selectClass, confirmNumbersAreBlocks, pool, review } =
    usePostedDraw();
  const { saveDraw, isSaving } = useSaveDraw();
  const disciplineToggle = <DisciplineToggle value={discipline} onChange={selectDiscipline} />;

  if (!pool || !review) {
    return (
      <Screen title={TITLE}>
        {disciplineToggle}
        <PoolUnavailable skeleton={<PostedDrawSkeleton />} />
      </Screen>
    );
  }

  const saveAndOpen = (newDraw: NewDraw, destination: "draw" | "rehearse"): void => {
    if (isSaving) return;
    saveDraw(newDraw, (draw) => {
      // The draw goes under Rehearse, so that Back leads to its other rounds.
      router.replace(`/draws/${draw.id}`);
      if (destination === "rehearse") router.push(createRoundHref("/rehearse", { draw, roundIndex: 0 }));
      setText("");
    });
  };

  return (
    <Screen
      title={TITLE}
      actions={
        <Button
          label="Save"
          variant="plain"
          className="-mr-3"
          isDisabled={!review.canSave}
          onPress={() => saveAndOpen(review.draw, "draw")}
        />
      }
      footer={
        review.columnError?.column ? (
          <ColumnQuestion
            message={review.columnError.message}
            column={review.columnError.column}
            onRemoveColumn={({ tokens }) => setText(removeTokens(text, tokens))}
            onKeepColumn={confirmNumbersAreBlocks}
          />
        ) : (
          <RehearseFooter
            discipline={discipline}
            canSave={review.canSave}
            isSaving={isSaving}
            onRehearse={() => saveAndOpen(review.draw, "rehearse")}
          />
        )
      }
    >
      {disciplineToggle}
      <DrawTextInput
        text={text}
        error={review.textError}
        roundCount={review.draw.rounds.length}
        formationPool={pool.formations}
        onChange={setText}
      />
      {review.rounds.length > 0 && (
        <>
          <DrawPreview
            review={review}
            onReplaceToken={(token, replacement) => setText(replaceToken(text, token, replacement))}
          />
          <Card>
            <ClassRow pool={pool} classId={review.draw.classId} onChange={selectClass} />
          </Card>
        </>
      )}
    </Screen>
  );
}
