import Dices from "lucide-react-native/icons/dices";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Discipline } from "../../../api/types";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useCreateTrainingDraw } from "../../draw/hooks/useCreateTrainingDraw";
import { StepDiagram } from "../../timer/components/StepDiagram";
import { formatSeconds } from "../../timer/core/labels";
import type { FormationTrend } from "../core/calculateTrends";

interface WorkOnTheseCardProps {
  discipline: Discipline;
  blocks: FormationTrend[];
  onPressBlock: (code: string) => void;
}

export function WorkOnTheseCard({ discipline, blocks, onPressBlock }: WorkOnTheseCardProps): ReactElement {
  const createTrainingDraw = useCreateTrainingDraw();
  const blockCodes = blocks.map(({ code }) => code);
  return (
    <Card className="gap-3 p-4">
      <View>
        <Text variant="subheading" role="heading">
          Work on these
        </Text>
        <Text variant="caption" color="secondary">
          Your slowest blocks, by median time
        </Text>
      </View>
      <View className="flex-row justify-around gap-2">
        {blocks.map(({ code, medianMs }) => (
          <Touchable
            key={code}
            onPress={() => onPressBlock(code)}
            accessibilityLabel={`Block ${code}, ${formatSeconds(medianMs)} s`}
            className="shrink items-center"
          >
            <StepDiagram discipline={discipline} code={code} size={78} />
            <Text variant="label" className="mt-1">
              Block {code}
            </Text>
            <Text variant="caption" color="secondary" isTabular>
              {formatSeconds(medianMs)} s
            </Text>
          </Touchable>
        ))}
      </View>
      <Button label="Make a training draw" icon={Dices} onPress={() => createTrainingDraw(discipline, blockCodes)} />
    </Card>
  );
}
