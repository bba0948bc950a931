export type ColorScheme = "light" | "dark";

const LIGHT_COLORS = {
  background: "#ffffff",
  surface: "#f8fafc",
  input: "#eef2f7",
  border: "#e2e8f0",
  control: "#64748b",
  primary: "#0f172a",
  secondary: "#475569",
  accent: "#166534",
  "accent-soft": "#dcf3e4",
  "on-accent": "#ffffff",
  danger: "#b91c1c",
  "danger-soft": "#fde8e8",
  warning: "#854d0e",
  "warning-soft": "#fef3c7",
  plate: "#f1f5f9",
  backdrop: "#0f172a80",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  background: "#0f172a",
  surface: "#1e293b",
  input: "#334155",
  border: "#334155",
  control: "#8291a7",
  primary: "#ffffff",
  secondary: "#a8b5c7",
  accent: "#22c55e",
  "accent-soft": "#143528",
  "on-accent": "#0f172a",
  danger: "#fca5a5",
  "danger-soft": "#45222b",
  warning: "#fcd34d",
  "warning-soft": "#3d331a",
  plate: "#f1f5f9",
  backdrop: "#000000a6",
};

/** Each name is also a Tailwind colour: `bg-surface`, `text-secondary`, `border-control`. */
export const COLORS_BY_SCHEME: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
