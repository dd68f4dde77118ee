import { StyleSheet } from "react-native";

import { spacing } from "../../theme";

/** The geometry that board rows, unfinished captures and their skeleton share. */
export const rowStyles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.sm, marginLeft: spacing.sm },
  compactTexts: { marginLeft: 0 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
