import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { useRefreshLibrary } from "../../library/hooks/useRefreshLibrary";
import { NewContentSection } from "./NewContentSection";

export function HomeScreen(): ReactElement {
  const refreshLibrary = useRefreshLibrary();
  return (
    <Screen
      isTab
      title="Home"
      onRefresh={refreshLibrary}
      actions={
        <IconButton
          icon={Search}
          variant="filled"
          accessibilityLabel="Search"
          onPress={() => router.navigate({ pathname: "/library", params: { query: "" } })}
        />
      }
    >
      <NewContentSection />
    </Screen>
  );
}
