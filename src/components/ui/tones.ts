import type { ColorName } from "../../theme";

export const TONES = {
  neutral: { background: "chip", foreground: "textSecondary" },
  primary: { background: "primarySoft", foreground: "primary" },
  accent: { background: "primary", foreground: "onPrimary" },
  success: { background: "successSoft", foreground: "success" },
  warning: { background: "warningSoft", foreground: "warning" },
  danger: { background: "dangerSoft", foreground: "danger" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
