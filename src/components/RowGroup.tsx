import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";

/** A card that draws a divider between its rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? "border-t border-border" : ""}>{row}</View>
      ))}
    </Card>
  );
}
