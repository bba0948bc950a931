import { useEffect, useRef, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { SECTION_LABELS, SECTIONS, type ItemSection } from "../core/itemLabels";
import { useIsNarrowScreen } from "../hooks/useIsNarrowScreen";

const TABS = [
  { section: null, label: "All" },
  ...SECTIONS.map((section) => ({ section, label: SECTION_LABELS[section] })),
];

interface SectionTabsProps {
  value: ItemSection | null;
  onChange: (section: ItemSection | null) => void;
}

export function SectionTabs({ value, onChange }: SectionTabsProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isNarrowScreen = useIsNarrowScreen();
  const isInSecondHalf = TABS.findIndex(({ section }) => section === value) >= TABS.length / 2;
  // With large text the tabs overflow, and this keeps the selected one in view.
  useEffect(() => {
    if (isInSecondHalf) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isInSecondHalf]);

  return (
    <View role="tablist" aria-label="Sections" className="border-b border-border">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: "space-between",
          paddingLeft: 2,
          paddingRight: isNarrowScreen ? 4 : 12,
        }}
      >
        {TABS.map(({ section, label }) => (
          <Touchable
            key={label}
            role="tab"
            accessibilityLabel={label}
            aria-selected={section === value}
            onPress={() => onChange(section)}
            className="min-h-11 min-w-11 px-1"
          >
            <View className="grow items-center justify-center">
              <Text
                variant={isNarrowScreen ? "captionStrong" : "label"}
                color={section === value ? "accent" : "secondary"}
              >
                {label}
              </Text>
            </View>
            <View className={`h-[3px] rounded-t-full ${section === value ? "bg-accent" : "bg-transparent"}`} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
