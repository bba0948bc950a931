import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { Text } from "../../../components/Text";
import type { FormationModel, TechniqueName } from "../../../core/formations/types";
import { describeSlotSteps, describeSlotSwitch } from "../core/describeSlotSteps";

interface SlotGuideProps {
  /** Already mirrored, if the user mirrors diagrams. */
  formation: FormationModel;
  slot: number;
  technique: TechniqueName;
}

/** One slot's grips, turn and key in words. */
export function SlotGuide({ formation, slot, technique }: SlotGuideProps): ReactElement {
  const switchText = describeSlotSwitch(formation, slot);
  return (
    <RowGroup>
      {describeSlotSteps(formation, slot, technique).map(({ panel, name, text, keyText }) => (
        <View key={panel} accessible className="gap-1 px-4 py-3">
          <Text variant="overline" color="secondary">
            {name}
          </Text>
          <Text>{text}</Text>
          {keyText !== undefined && (
            <View className="flex-row items-center gap-1.5">
              <Icon icon={KeyRound} size={14} color="accent" />
              <Text variant="captionStrong" color="secondary" className="flex-1">
                {keyText}
              </Text>
            </View>
          )}
        </View>
      ))}
      {switchText !== undefined && <ListRow icon={ArrowLeftRight} title={switchText} />}
    </RowGroup>
  );
}
