const { COLORS_BY_SCHEME } = require("./src/theme/colors");

const themeColors = Object.fromEntries(
  Object.keys(COLORS_BY_SCHEME.light).map((name) => [name, `var(--color-${name})`]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}", "./dev/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  corePlugins: {
    // Each weight of Inter is its own font family, so `font-bold` selects a family and not a weight.
    fontWeight: false,
    // A phone has no CSS reset, and this one would override `placeholderTextColor` in screenshots.
    preflight: false,
  },
  theme: {
    colors: { ...themeColors, black: "#000000", white: "#ffffff", transparent: "transparent" },
    extend: {
      fontFamily: {
        regular: "Inter_400Regular",
        medium: "Inter_500Medium",
        semibold: "Inter_600SemiBold",
        bold: "Inter_700Bold",
      },
      borderRadius: { control: "12px", card: "18px", sheet: "24px" },
    },
  },
};
