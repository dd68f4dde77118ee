import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { sizes, spacing } from "../../../theme";
import { Icon } from "../../ui";
import { useDragController } from "./dragContext";

/** Starts a drag without a long press. Screen readers use the item's menu instead. */
export function DragHandle({ itemId }: { itemId: string }) {
  const controller = useDragController();
  const gesture = useMemo(() => controller.createHandleGesture(itemId), [controller, itemId]);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="drag-handle" collapsable={false} style={styles.handle}>
        <Icon name="drag-indicator" size={20} color="switchTrack" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginRight: -spacing.sm,
  },
});
