import type { ColorName } from "../theme/colors";

export type Tone = "neutral" | "accent" | "warning" | "danger";

export const STYLE_BY_TONE: Record<Tone, { className: string; color: ColorName }> = {
  neutral: { className: "bg-input", color: "secondary" },
  accent: { className: "bg-accent-soft", color: "accent" },
  warning: { className: "bg-warning-soft", color: "warning" },
  danger: { className: "bg-danger-soft", color: "danger" },
};
