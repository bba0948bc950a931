import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Card } from "../../../../components/Card";
import { useContentWidth } from "../../hooks/useContentWidth";
import { ArticleText } from "./ArticleText";

const MIN_COLUMN_WIDTH = 94;
const BORDER_WIDTH = 1;

interface ArticleTableProps {
  header: ReactNode[];
  rows: ReactNode[][];
}

/** The columns share the width, and scroll sideways when that would make them too narrow. */
export function ArticleTable({ header, rows }: ArticleTableProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [contentWidth, handleLayout] = useContentWidth();
  const columnWidth = Math.max(MIN_COLUMN_WIDTH * fontScale, (contentWidth - 2 * BORDER_WIDTH) / header.length);
  return (
    <Card onLayout={handleLayout}>
      <ScrollView horizontal bounces={false} persistentScrollbar>
        <View role="table">
          {[header, ...rows].map((cells, rowIndex) => (
            <View
              key={rowIndex}
              role="row"
              className={`flex-row ${rowIndex === 0 ? "bg-input" : "border-t border-border"}`}
            >
              {cells.map((cell, columnIndex) => (
                <View
                  key={columnIndex}
                  role={rowIndex === 0 ? "columnheader" : "cell"}
                  className="py-2.5 pl-3 pr-1"
                  style={{ width: columnWidth }}
                >
                  <ArticleText format={{ variant: rowIndex === 0 ? "captionStrong" : "caption" }}>{cell}</ArticleText>
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}
