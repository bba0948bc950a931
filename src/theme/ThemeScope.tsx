import { vars } from "nativewind";
import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { COLORS_BY_SCHEME, type ColorScheme, type ThemeColors } from "./colors";

const ColorSchemeContext = createContext<ColorScheme>("light");

function createVariables(colors: ThemeColors): ReturnType<typeof vars> {
  return vars(Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--color-${name}`, value])));
}

const VARIABLES_BY_SCHEME = {
  light: createVariables(COLORS_BY_SCHEME.light),
  dark: createVariables(COLORS_BY_SCHEME.dark),
};

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Gives `children` the colours of `scheme`. Nest one to force a scheme, as the player and diagram plates do. */
export function ThemeScope({ scheme, className = "flex-1", children }: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={VARIABLES_BY_SCHEME[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

/** For props that take a colour value instead of a class, such as an icon's. */
export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}
