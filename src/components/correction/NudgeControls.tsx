import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, radii, shadows, spacing } from "../../theme";
import { IconButton } from "../ui";
import { NUDGE_DIRECTIONS, NUDGES } from "./nudges";
import type { NudgeDirection } from "./nudges";

interface NudgeControlsProps {
  /** The edge of the stage to sit at. */
  edge: "top" | "bottom";
  onNudge: (direction: NudgeDirection) => void;
  onDone: () => void;
}

/** Moves the selected corner without dragging. */
export function NudgeControls({ edge, onNudge, onDone }: NudgeControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.bar, { [edge]: spacing.md }]}>
      {NUDGE_DIRECTIONS.map((direction) => (
        <IconButton
          key={direction}
          icon={NUDGES[direction].icon}
          label={t(`correction.nudge.${direction}`)}
          variant="plain"
          onPress={() => onNudge(direction)}
        />
      ))}
      <IconButton icon="check" label={t("common.done")} variant="primary" onPress={onDone} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: "absolute",
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
