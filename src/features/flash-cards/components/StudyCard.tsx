import Check from "lucide-react-native/icons/check";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useEffect, useState, type ReactElement } from "react";
import { AccessibilityInfo, useWindowDimensions, View } from "react-native";
import type { Formation } from "../../../api/types";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { mirrorFormation } from "../../../core/formations/mirrorFormation";
import { useDiagramOptions } from "../../formations/hooks/useDiagramOptions";
import { getAnswerLabel, getQuestionLabel, type CardFront } from "../core/cardLabels";
import type { Grade } from "../core/cardProgress";
import { AnswerFace } from "./AnswerFace";
import { FlipView } from "./FlipView";
import { QuestionFace } from "./QuestionFace";
import { SwipeView } from "./SwipeView";

const GUTTER = 16;
/** A face's border and padding. */
const FACE_INSET = 17;

interface StudyCardProps {
  formation: Formation;
  front: CardFront;
  /** A change presents a new card, front first. The buttons stay mounted, so a screen reader keeps its focus. */
  gradeCount: number;
  onGrade: (grade: Grade) => void;
}

export function StudyCard({ formation, front, gradeCount, onGrade }: StudyCardProps): ReactElement {
  const { highlightedSlot, isMirrored } = useDiagramOptions(formation.discipline);
  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width - 2 * GUTTER, height: window.height / 2 });
  const [flip, setFlip] = useState({ gradeCount, isFlipped: false });
  if (flip.gradeCount !== gradeCount) setFlip({ gradeCount, isFlipped: false });
  const { isFlipped } = flip;
  const flipCard = (): void => setFlip({ gradeCount, isFlipped: !isFlipped });

  const face = {
    formation: isMirrored ? mirrorFormation(formation) : formation,
    slot: highlightedSlot,
    width: size.width - 2 * FACE_INSET,
    height: size.height - 2 * FACE_INSET,
  };
  const label = isFlipped ? getAnswerLabel(face.formation, face.slot) : getQuestionLabel(face.formation, front);
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label, gradeCount]);

  return (
    <View className="flex-1 gap-3 overflow-hidden px-4 pb-4 pt-2">
      <View
        accessible
        role="group"
        aria-label={label}
        testID="flash-card"
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      >
        <SwipeView key={gradeCount} onTap={flipCard} onSwipe={onGrade}>
          <FlipView
            isFlipped={isFlipped}
            front={<QuestionFace {...face} front={front} />}
            back={<AnswerFace {...face} />}
          />
        </SwipeView>
      </View>
      <View className="flex-row items-center gap-2">
        <Button
          variant="secondary"
          icon={RotateCcw}
          label="Again"
          className="flex-1"
          onPress={() => onGrade("again")}
        />
        <IconButton
          variant="filled"
          size={48}
          icon={isFlipped ? EyeOff : Eye}
          accessibilityLabel={isFlipped ? "Hide answer" : "Show answer"}
          onPress={flipCard}
        />
        <Button icon={Check} label="Known" className="flex-1" onPress={() => onGrade("known")} />
      </View>
    </View>
  );
}
