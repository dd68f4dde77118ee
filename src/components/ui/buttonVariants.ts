import type { ColorName } from "../../theme";

interface ButtonColors {
  background: ColorName | null;
  foreground: ColorName;
}

export const BUTTON_VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "primarySoft", foreground: "primary" },
  plain: { background: null, foreground: "primary" },
  muted: { background: null, foreground: "textMuted" },
  danger: { background: "danger", foreground: "onDanger" },
  dangerSoft: { background: "dangerSoft", foreground: "danger" },
  headerPrimary: { background: "onHeader", foreground: "header" },
  headerSecondary: { background: "headerControl", foreground: "onHeader" },
  headerPlain: { background: null, foreground: "onHeader" },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
