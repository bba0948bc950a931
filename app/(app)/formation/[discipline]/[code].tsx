import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NotFoundScreen } from "../../../../src/components/NotFoundScreen";
import { parseDiscipline } from "../../../../src/core/disciplines";
import { FormationScreen } from "../../../../src/features/formations/components/FormationScreen";

export default function FormationRoute(): ReactElement {
  const parameters = useLocalSearchParams<{ discipline: string; code: string }>();
  const discipline = parseDiscipline(parameters.discipline);
  if (!discipline) return <NotFoundScreen />;
  return <FormationScreen discipline={discipline} code={parameters.code.toUpperCase()} />;
}
