import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LibraryScreen } from "../../../src/features/library/components/LibraryScreen";

export default function LibraryRoute(): ReactElement {
  // A parameter that a link repeats arrives as an array.
  const { query, section, type, formationCode, discipline } = useLocalSearchParams();
  return (
    <LibraryScreen
      query={query?.toString()}
      section={section?.toString()}
      type={type?.toString()}
      formationCode={formationCode?.toString()}
      discipline={discipline?.toString()}
    />
  );
}
