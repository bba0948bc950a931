import type { ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../../api/types";
import { ListRow } from "../../../../components/ListRow";
import { RowGroup } from "../../../../components/RowGroup";
import { SectionHeader } from "../../../../components/SectionHeader";
import { useFormations } from "../../../catalogue/hooks/useFormations";
import { FormationRow } from "../../../formations/components/FormationRow";

/** Lists the video's formations in the order in which they are flown. */
export function VideoFormations({ item }: { item: ContentItem }): ReactElement | null {
  const formations = useFormations(item.discipline);
  if (item.formationCodes.length === 0) return null;
  return (
    <View className="mt-2 gap-3">
      <SectionHeader title={item.formationCodes.length === 1 ? "Formation" : "Formations"} />
      <RowGroup>
        {item.formationCodes.map((code, index) => {
          const formation = formations.find((candidate) => candidate.code === code);
          if (!formation) return <ListRow key={index} title={code} />;
          return <FormationRow key={index} formation={formation} isMirrored={false} />;
        })}
      </RowGroup>
    </View>
  );
}
