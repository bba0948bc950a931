import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/ThemeScope";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = "primary" }: IconProps): ReactElement {
  return <Glyph size={size} color={useTheme().colors[color]} style={{ flexShrink: 0 }} />;
}
