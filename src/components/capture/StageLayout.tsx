import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { spacing, useWindowLayout } from "../../theme";
import { Card } from "../ui";

/** A phone in landscape is under 900 wide, but has no height for a panel under the stage. */
export function useIsSideBySide(): boolean {
  const { isWide, isShort } = useWindowLayout();
  const { width, height } = useWindowDimensions();
  return isWide || (isShort && width > height);
}

interface StageLayoutProps {
  stage: ReactNode;
  panel: ReactNode;
  /** The width of the panel beside the stage. */
  panelWidth: number;
  /** The height rules of the panel under the stage. */
  stackedPanelStyle: StyleProp<ViewStyle>;
  isStageHidden?: boolean;
}

/** A stage with a card beside it or under it. */
export function StageLayout({
  stage,
  panel,
  panelWidth,
  stackedPanelStyle,
  isStageHidden = false,
}: StageLayoutProps) {
  const { isShort, gutter } = useWindowLayout();
  const isSideBySide = useIsSideBySide();
  const gap = isShort ? spacing.sm : gutter;

  return (
    <View
      style={[
        styles.fill,
        isSideBySide && styles.row,
        { gap, paddingHorizontal: gutter, paddingVertical: gap },
      ]}
    >
      <View style={isStageHidden ? styles.hidden : styles.fill}>{stage}</View>
      <Card style={isSideBySide ? [styles.sidePanel, { width: panelWidth }] : stackedPanelStyle}>
        {panel}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  hidden: { display: "none" },
  sidePanel: { maxWidth: "55%" },
});
