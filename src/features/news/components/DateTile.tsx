import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/Text";
import { formatCalendarDate } from "../core/eventDates";

/** Decorative: the text beside it gives the dates. Highlight it while its event is in progress. */
export function DateTile({ date, isHighlighted }: { date: string; isHighlighted: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={`h-14 w-14 items-center justify-center rounded-control ${isHighlighted ? "bg-accent-soft" : "bg-input"}`}
    >
      <Text variant="overline" color={isHighlighted ? "accent" : "secondary"} maxFontSizeMultiplier={1.2}>
        {formatCalendarDate(date, "MMM")}
      </Text>
      <Text variant="heading" isTabular maxFontSizeMultiplier={1.2}>
        {formatCalendarDate(date, "d")}
      </Text>
    </View>
  );
}
