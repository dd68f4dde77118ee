import { useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import Animated, { useAnimatedRef, useScrollOffset } from "react-native-reanimated";

import { useAppSelector } from "../../../hooks/useStore";
import { selectColumns } from "../../../store/board";
import { createStylesHook, radii, sizes, spacing, useWindowLayout } from "../../../theme";
import { Button } from "../../ui";
import { DragArea } from "../drag/DragArea";
import { DragContext } from "../drag/dragContext";
import { EdgeScroller } from "../drag/EdgeScroller";
import { useEditorActions } from "../editorContext";
import { KanbanColumn } from "./KanbanColumn";

const COLUMN_WIDTH = 268;
const COLUMN_GAP = spacing.md;
/** The next column stays partly visible on a phone, which shows that the board scrolls. */
const MIN_NEIGHBOR_WIDTH = 48;

export function KanbanBoard({ width }: { width: number }) {
  return (
    <DragArea variant="card">
      <ColumnStrip width={width} />
    </DragArea>
  );
}

function ColumnStrip({ width }: { width: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSheet } = useEditorActions();
  const { gutter } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const drag = useContext(DragContext);
  const columns = useAppSelector(selectColumns);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const columnWidth = Math.min(
    COLUMN_WIDTH * Math.max(1, Math.sqrt(fontScale)),
    width - gutter - MIN_NEIGHBOR_WIDTH,
  );
  const columnStride = columnWidth + COLUMN_GAP;
  // A column renders its cards once it has been scrolled near the viewport.
  const [passedColumnCount, setPassedColumnCount] = useState(0);
  const renderedColumnCount = passedColumnCount + Math.ceil(width / columnStride);

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          const count = Math.ceil(nativeEvent.contentOffset.x / columnStride);
          setPassedColumnCount((currentCount) => Math.max(currentCount, count));
        }}
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      >
        {columns.map((column, index) => (
          <KanbanColumn
            key={column.id}
            column={column}
            left={gutter + index * columnStride}
            width={columnWidth}
            boardScrollOffset={scrollOffset}
            showsCards={index < renderedColumnCount}
            isDropTarget={drag?.target.columnId === column.id}
          />
        ))}
        <Button
          label={t("board.column.add")}
          icon="add"
          variant="plain"
          onPress={() => openSheet({ type: "addColumn" })}
          style={[styles.addButton, { width: columnWidth }]}
        />
      </Animated.ScrollView>
      {drag && (
        <EdgeScroller
          axis="x"
          scrollRef={scrollRef}
          scrollOffset={scrollOffset}
          viewportStart={0}
          drag={drag}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { gap: COLUMN_GAP },
  addButton: {
    alignSelf: "flex-start",
    minHeight: sizes.controlLarge,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.switchTrack,
    borderRadius: radii.card,
  },
}));
