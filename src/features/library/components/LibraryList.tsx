import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, type ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { List } from "../../../components/List";
import { Text } from "../../../components/Text";
import { usePullToRefresh } from "../../../components/usePullToRefresh";
import { formatCount } from "../../../core/formatCount";
import { insertSectionHeadings, type LibraryRow } from "../core/insertSectionHeadings";
import { SECTION_LABELS } from "../core/itemLabels";
import { useRefreshLibrary } from "../hooks/useRefreshLibrary";
import { ItemRow } from "./ItemRow";

interface LibraryListProps {
  items: ContentItem[];
  hasSectionHeadings: boolean;
  /** The list returns to its top whenever this changes. */
  scrollResetKey: string;
  /** Scrolls away with the rows. */
  header: ReactElement;
  emptyState: ReactElement;
}

function renderRow({ item: row }: { item: LibraryRow }): ReactElement {
  if (row.type !== "heading") return <ItemRow item={row} />;
  return (
    <View className="flex-row items-baseline justify-between pb-1 pt-3">
      <Text variant="subheading" role="heading">
        {SECTION_LABELS[row.section]}
      </Text>
      <Text variant="caption" color="secondary">
        {formatCount(row.itemCount, "item")}
      </Text>
    </View>
  );
}

const getRowType = (row: LibraryRow): string => (row.type === "heading" ? "heading" : "item");
const getRowKey = (row: LibraryRow): string => `${getRowType(row)}/${row.id}`;

export function LibraryList({
  items,
  hasSectionHeadings,
  scrollResetKey,
  header,
  emptyState,
}: LibraryListProps): ReactElement {
  const listRef = useRef<FlashListRef<LibraryRow>>(null);
  const refreshControl = usePullToRefresh(useRefreshLibrary());
  const rows = useMemo(() => (hasSectionHeadings ? insertSectionHeadings(items) : items), [items, hasSectionHeadings]);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <List
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
    />
  );
}
