import { useState, type ReactElement, type ReactNode } from "react";
import { Animated, FlatList, useWindowDimensions, View } from "react-native";
import type { Schemas } from "../../../api/types";
import { Text } from "../../../components/Text";

const COLUMN_WIDTH = 112;
const MAX_COLUMN_SCALE = 1.4;
const HEADING_CLASS = "grow justify-center border-r border-border bg-surface px-3 py-2.5";

/**
 * The column headings are outside the vertical list, and each row heading is translated by the horizontal offset. A
 * heading therefore stays in its row and shares its height, however the text wraps.
 */
export function ExitChart({ chart }: { chart: Schemas["ExitChart"] }): ReactElement {
  const width = COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_COLUMN_SCALE);
  const [scrollX] = useState(() => new Animated.Value(0));

  function renderRow(heading: ReactNode, cells: ReactNode[]): ReactElement {
    return (
      <View className="min-h-14 flex-row border-b border-border">
        <Animated.View style={{ width, zIndex: 1, transform: [{ translateX: scrollX }] }}>
          <View className={HEADING_CLASS}>{heading}</View>
        </Animated.View>
        {cells.map((cell, index) => (
          <View key={index} style={{ width, flexGrow: 1 }}>
            {cell}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Animated.ScrollView
      testID="chart-columns"
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollEventThrottle={1}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { useNativeDriver: true })}
      contentContainerStyle={{ flexGrow: 1 }}
      style={{ flex: 1 }}
    >
      <View className="grow">
        {renderRow(
          <Text variant="caption" color="secondary" aria-label="Rows are entering exits and columns are next exits">
            {"Next exit →\nEntering ↓"}
          </Text>,
          chart.nextExits.map((nextExit, index) => (
            <View key={index} className={HEADING_CLASS}>
              <Text variant="captionStrong" className="text-center">
                {nextExit}
              </Text>
            </View>
          )),
        )}
        <FlatList
          testID="chart-rows"
          data={chart.enteringExits}
          removeClippedSubviews={false}
          renderItem={({ item: enteringExit, index: rowIndex }) =>
            renderRow(
              <Text variant="captionStrong">{enteringExit}</Text>,
              chart.nextExits.map((nextExit, index) => (
                <ChartCell key={index} name={`${enteringExit} to ${nextExit}`} text={chart.cells[rowIndex]?.[index]} />
              )),
            )
          }
          style={{ flex: 1 }}
        />
      </View>
    </Animated.ScrollView>
  );
}

function ChartCell({ name, text }: { name: string; text: string | undefined }): ReactElement {
  return (
    <View
      accessible
      aria-label={`${name}: ${text || "no recommendation"}`}
      className={`grow justify-center border-r border-border p-2 ${text ? "bg-accent-soft" : ""}`}
    >
      <Text variant="caption" color={text ? "primary" : "secondary"} className="text-center">
        {text || "–"}
      </Text>
    </View>
  );
}
