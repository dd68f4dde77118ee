import type { TextStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { sm: 8, md: 12, control: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  controlLarge: 56,
  header: 76,
  headerCompact: 60,
  contentMaxWidth: 900,
  readingMaxWidth: 680,
} as const;

export const durationsMs = { short: 120, medium: 200, long: 320 } as const;

export const shadows = {
  card: "0px 1px 3px rgba(15, 23, 42, 0.10)",
  raised: "0px 12px 32px rgba(15, 23, 42, 0.24)",
} as const;

export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 24, lineHeight: 30 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 18, lineHeight: 26 },
  labelLarge: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  captionMedium: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.medium,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
