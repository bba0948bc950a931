import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";

/** A tall picture is letterboxed, so that its caption fits on the same screen. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 3;

export function Figure({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      {children}
      {caption !== "" && (
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

export function PictureFrame({ aspectRatio, children }: { aspectRatio: number; children: ReactNode }): ReactElement {
  return (
    <Card style={{ aspectRatio: Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO) }}>{children}</Card>
  );
}
