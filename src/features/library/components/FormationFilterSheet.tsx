import type { ReactElement } from "react";
import { View } from "react-native";
import type { Discipline, Formation } from "../../../api/types";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { useFormations } from "../../catalogue/hooks/useFormations";

interface CodeGridProps {
  title: string;
  formations: Formation[];
  onSelect: (code: string) => void;
}

function CodeGrid({ title, formations, onSelect }: CodeGridProps): ReactElement | null {
  if (formations.length === 0) return null;
  return (
    <View className="gap-1.5">
      <Text variant="overline" color="secondary" role="heading">
        {title}
      </Text>
      <View className="-mx-[3px] flex-row flex-wrap">
        {formations.map(({ code, name }) => (
          <Touchable
            key={code}
            accessibilityLabel={`${code}, ${name}`}
            onPress={() => onSelect(code)}
            className="w-1/6 p-[3px]"
          >
            <View className="min-h-11 items-center justify-center rounded-control bg-input">
              <Text variant="subheading" maxFontSizeMultiplier={1.5}>
                {code}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

interface FormationFilterSheetProps {
  isOpen: boolean;
  discipline: Discipline;
  onSelect: (code: string) => void;
  onClose: () => void;
}

export function FormationFilterSheet({ discipline, onSelect, ...sheet }: FormationFilterSheetProps): ReactElement {
  const formations = useFormations(discipline);
  return (
    <Sheet title={`${DISCIPLINE_LABELS[discipline]} formation`} {...sheet}>
      {formations.length === 0 && <Notice message="The coaches have not published this dive pool yet." />}
      <CodeGrid title="Randoms" formations={formations.filter(({ kind }) => kind === "random")} onSelect={onSelect} />
      <CodeGrid title="Blocks" formations={formations.filter(({ kind }) => kind === "block")} onSelect={onSelect} />
    </Sheet>
  );
}
