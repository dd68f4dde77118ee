import { FlashList } from "@shopify/flash-list";
import type { FlashListRef } from "@shopify/flash-list";
import { useContext, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollViewProps, ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useAnimatedRef, useScrollOffset } from "react-native-reanimated";
import { shallowEqual } from "react-redux";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { addItemAt, selectItemIds } from "../../store/board";
import type { Point } from "../../types";
import { AddButton } from "./AddButton";
import { DragContext, useDragController } from "./drag/dragContext";
import { getPreviewItemIds } from "./drag/dropGeometry";
import { EdgeScroller } from "./drag/EdgeScroller";
import { SelectionContext, useEditorActions } from "./editorContext";
import { ItemCell } from "./item/ItemCell";
import type { ItemVariant } from "./item/itemVariants";

/** Keeps the owner and date buttons under the focused text above the keyboard. */
const KEYBOARD_CLEARANCE = 72;

/** Anchoring the first visible item would scroll the list when that item is dragged. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** Each rendered item delays opening and a layout switch, and a kanban board has several lists. */
const DRAW_DISTANCE = 120;
/** Fills the viewport in fewer measuring passes than the default of two items a pass. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 8 };

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}

const getItemKey = (itemId: string) => itemId;

interface ItemListProps {
  /** Null for a checklist or notes. */
  columnId: string | null;
  variant: ItemVariant;
  /** Returns the top left corner of the list within the drag area. */
  getOrigin: () => Point;
  contentStyle: ViewStyle;
}

/** A virtualized list of items. It reads only their ids, so typing does not re-render it. */
export function ItemList({ columnId, variant, getOrigin, contentStyle }: ItemListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { startEditing } = useEditorActions();
  const dragController = useDragController();
  const drag = useContext(DragContext);
  const selection = useContext(SelectionContext);
  const listRef = useAnimatedRef<FlashListRef<string>>();
  const scrollOffset = useScrollOffset(listRef);
  const itemIds = useAppSelector((state) => selectItemIds(state, columnId), shallowEqual);
  const shownItemIds = useMemo(
    () => getPreviewItemIds(itemIds, columnId, drag),
    [itemIds, columnId, drag],
  );

  useEffect(
    () => dragController.registerList({ columnId, listRef, getOrigin }),
    [dragController, columnId, listRef, getOrigin],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={shownItemIds}
        keyExtractor={getItemKey}
        renderItem={({ item: itemId }) => (
          <ItemCell
            itemId={itemId}
            variant={variant}
            selection={selection?.itemId === itemId ? selection : null}
            isDropPlaceholder={drag?.itemId === itemId}
          />
        )}
        ListFooterComponent={
          <AddButton
            label={t(variant === "paragraph" ? "board.item.addParagraph" : "board.item.add")}
            variant={variant}
            onPress={() => startEditing(dispatch(addItemAt({ columnId, index: itemIds.length })))}
          />
        }
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_RENDER_OPTIONS}
        renderScrollComponent={renderScrollView}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
      {drag !== null && drag.target.columnId === columnId && (
        <EdgeScroller
          axis="y"
          scrollRef={listRef}
          scrollOffset={scrollOffset}
          viewportStart={drag.target.listTop}
          drag={drag}
        />
      )}
    </>
  );
}
