import { useEffect, useMemo, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { useIsKeyboardVisible } from "../../../hooks/useIsKeyboardVisible";
import { useAppDispatch } from "../../../hooks/useStore";
import { editBoard } from "../../../store/board";
import type { ItemVariant } from "../item/itemVariants";
import { createDragController } from "./createDragController";
import { DragContext, DragControllerContext } from "./dragContext";
import type { Drag } from "./dropGeometry";
import { LiftedItem } from "./LiftedItem";

/** Lets items be dragged within and between the item lists that it contains. */
export function DragArea({ variant, children }: { variant: ItemVariant; children: ReactNode }) {
  const dispatch = useAppDispatch();
  const isKeyboardVisible = useIsKeyboardVisible();
  const touchOrigin = useSharedValue({ x: 0, y: 0 });
  const translation = useSharedValue({ x: 0, y: 0 });
  const [drag, setDrag] = useState<Drag | null>(null);
  const [controller] = useState(() =>
    createDragController({
      touchOrigin,
      translation,
      onChange: setDrag,
      onDrop: (itemId, position) => dispatch(editBoard({ type: "moveItem", itemId, position })),
    }),
  );
  // During typing, a long press moves the caret.
  const gesture = useMemo(
    () => controller.createLongPressGesture().enabled(!isKeyboardVisible),
    [controller, isKeyboardVisible],
  );

  useEffect(() => controller.cancelDrag, [controller]);

  return (
    <DragControllerContext value={controller}>
      <DragContext value={drag}>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            onLayout={({ nativeEvent }) => controller.setAreaSize(nativeEvent.layout)}
            style={styles.area}
          >
            {children}
            {drag && <LiftedItem drag={drag} variant={variant} />}
          </View>
        </GestureDetector>
      </DragContext>
    </DragControllerContext>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, zIndex: 1 } });
