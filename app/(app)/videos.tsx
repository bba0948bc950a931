import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NotFoundScreen } from "../../src/components/NotFoundScreen";
import { parseCodesParameter } from "../../src/core/codeSequence";
import { parseDiscipline } from "../../src/core/disciplines";
import { VideosScreen } from "../../src/features/downloads/components/VideosScreen";

export default function VideosRoute(): ReactElement {
  const params = useLocalSearchParams<{ discipline?: string; codes?: string; title?: string }>();
  const discipline = parseDiscipline(params.discipline);
  if (!discipline || typeof params.codes !== "string") return <NotFoundScreen />;
  return (
    <VideosScreen discipline={discipline} codes={parseCodesParameter(params.codes)} title={params.title || "Videos"} />
  );
}
