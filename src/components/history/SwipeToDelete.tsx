import { useRef } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { createStylesHook, radii, spacing } from "../../theme";
import { Icon, MAX_BAR_FONT_SCALE, Text } from "../ui";

const ACTION_WIDTH = 104;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Receives true when a drag starts, and false once the row is back at rest. */
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

/** Calls `onDelete` after a swipe to the left and slides back, so a recycled row is never open. */
export function SwipeToDelete({ onDelete, onSwipingChange, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function completeSwipe() {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={4}
      renderRightActions={renderDeleteHint}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillOpen={completeSwipe}
      onSwipeableClose={() => onSwipingChange(false)}
      containerStyle={styles.container}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const renderDeleteHint = () => <DeleteHint />;

function DeleteHint() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.hint}>
      <Icon name="delete-outline" color="onDanger" />
      <Text variant="captionMedium" color="onDanger" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t("common.delete")}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The default clips the card's shadow.
  container: { overflow: "visible" },
  hint: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));
