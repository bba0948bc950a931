import type { ReactElement } from "react";
import { View } from "react-native";
import type { Formation } from "../../../api/types";
import { Badge } from "../../../components/Badge";
import { SectionHeader } from "../../../components/SectionHeader";
import { useClasses } from "../hooks/useClasses";

export function FormationClasses({ formation }: { formation: Formation }): ReactElement | null {
  const classes = useClasses(formation.discipline).filter(({ formationCodes }) =>
    formationCodes.includes(formation.code),
  );
  if (classes.length === 0) return null;
  return (
    <View className="mt-2 gap-3">
      <SectionHeader title="Classes" />
      <View className="flex-row flex-wrap gap-2">
        {classes.map(({ id, name }) => (
          <Badge key={id} tone="neutral" label={name} />
        ))}
      </View>
    </View>
  );
}
