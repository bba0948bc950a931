import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useMarkdown } from "react-native-marked";
import { ArticleRenderer } from "./ArticleRenderer";

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  const [renderer] = useState(() => new ArticleRenderer());
  return <View className="gap-4">{useMarkdown(markdown, { renderer })}</View>;
}
