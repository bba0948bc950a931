import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/Text";
import { useNews } from "../api/useNews";
import { RecordScreen } from "./RecordScreen";

export function NewsItemScreen({ newsItemId }: { newsItemId: string }): ReactElement {
  return (
    <RecordScreen title="News" query={useNews()} recordId={newsItemId}>
      {({ title, body, publishedAt }) => (
        <>
          <View className="gap-1.5 border-b border-border pb-4 pt-1">
            <Text variant="overline" color="accent">
              {format(new Date(publishedAt), "EEEE d MMMM yyyy")}
            </Text>
            <Text variant="title" role="heading">
              {title}
            </Text>
          </View>
          <Text selectable>{body}</Text>
        </>
      )}
    </RecordScreen>
  );
}
