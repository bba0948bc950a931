import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { CurrentDrawCard } from "../../draw/components/CurrentDrawCard";
import { useRefreshHome } from "../hooks/useRefreshHome";
import { FirstSteps } from "./FirstSteps";
import { LatestNewsSection } from "./LatestNewsSection";
import { NewContentSection } from "./NewContentSection";
import { ShortcutTiles } from "./ShortcutTiles";
import { UpcomingEventsSection } from "./UpcomingEventsSection";

export function HomeScreen(): ReactElement {
  const refreshHome = useRefreshHome();
  return (
    <Screen
      isTab
      title="Home"
      onRefresh={refreshHome}
      actions={
        <IconButton
          icon={Search}
          variant="filled"
          accessibilityLabel="Search"
          onPress={() => router.navigate({ pathname: "/library", params: { query: "" } })}
        />
      }
    >
      <CurrentDrawCard />
      <FirstSteps />
      <ShortcutTiles />
      <NewContentSection />
      <UpcomingEventsSection />
      <LatestNewsSection />
    </Screen>
  );
}
