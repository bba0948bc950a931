import { FlashList, useFlashListContext, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { View, type LayoutChangeEvent, type ViewProps } from "react-native";

/** FlashList throws on the layout event of an `index` that left the data while the event was pending. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const listContext = useFlashListContext();
  const handleLayout = (event: LayoutChangeEvent): void => {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  };
  return <View {...props} onLayout={handleLayout} />;
}

/**
 * A FlashList whose data can change while it is on screen. Do not pass `data` from a transition or a deferred value:
 * FlashList updates its layouts during rendering, so a discarded render leaves them out of step with the rows.
 */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      // FlashList would otherwise scroll to follow the top row when the rows are reordered or one is added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
