import { Tabs } from "expo-router/js-tabs";
import CircleUser from "lucide-react-native/icons/circle-user";
import House from "lucide-react-native/icons/house";
import Library from "lucide-react-native/icons/library";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/Icon";
import { useAskBadge } from "../features/ask/hooks/useAskBadge";
import { useTheme } from "../theme/ThemeScope";

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: "index", title: "Home", icon: House },
  { name: "library", title: "Library", icon: Library },
  { name: "tools", title: "Tools", icon: Timer },
  { name: "ask", title: "Ask", icon: MessageCircle },
  { name: "account", title: "Account", icon: CircleUser },
];

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const askBadge = useAskBadge();
  const askBadgeOptions = askBadge.totalCount > 0 && {
    tabBarBadge: askBadge.totalCount,
    tabBarAccessibilityLabel: `Ask, ${askBadge.description}`,
  };
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        // The bar has a fixed height, which would clip an enlarged label on Android.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: "Inter_600SemiBold", fontWeight: "normal", fontSize: 11, lineHeight: 15 },
        tabBarBadgeStyle: {
          backgroundColor: colors.accent,
          color: colors["on-accent"],
          fontFamily: "Inter_600SemiBold",
          fontWeight: "normal",
          fontSize: 11,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? "accent" : "secondary"} />,
            ...(name === "ask" && askBadgeOptions),
          }}
        />
      ))}
    </Tabs>
  );
}
