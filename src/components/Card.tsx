import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { Touchable, type TouchableProps } from "./Touchable";

const CARD_CLASS = "overflow-hidden rounded-card border border-border bg-surface";

/** A bordered surface. It has no padding of its own, so that rows can reach its edges. */
export function Card({ className = "", ...props }: ViewProps): ReactElement {
  return <View className={`${CARD_CLASS} ${className}`} {...props} />;
}

export function TouchableCard({ className = "", ...props }: TouchableProps): ReactElement {
  return <Touchable className={`${CARD_CLASS} ${className}`} {...props} />;
}
