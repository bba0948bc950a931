import DownloadIcon from "lucide-react-native/icons/download";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatCount } from "../../../core/formatCount";
import { DownloadAllSheet } from "../../downloads/components/DownloadAllSheet";

interface ResultSummaryProps {
  items: readonly ContentItem[];
  /** True when a search or a chip is set. */
  isFiltered: boolean;
  onClear: () => void;
}

export function ResultSummary({ items, isFiltered, onClear }: ResultSummaryProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="-my-1.5 min-h-11 flex-row flex-wrap content-center items-center gap-x-4">
      <Text variant="caption" color="secondary" aria-live="polite" className="grow">
        {formatCount(items.length, isFiltered ? "result" : "item")}
      </Text>
      {isFiltered && (
        <Touchable accessibilityLabel="Clear filters" onPress={onClear} className="min-h-11 justify-center">
          <Text variant="captionStrong" color="accent">
            Clear filters
          </Text>
        </Touchable>
      )}
      {items.some(({ type }) => type === "video") && (
        <Touchable
          accessibilityLabel="Download all"
          onPress={() => setIsSheetOpen(true)}
          className="min-h-11 flex-row items-center gap-1"
        >
          <Icon icon={DownloadIcon} size={15} color="accent" />
          <Text variant="captionStrong" color="accent">
            Download all
          </Text>
        </Touchable>
      )}
      <DownloadAllSheet
        title="Download these videos"
        items={items}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
