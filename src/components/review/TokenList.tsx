import { FlashList } from "@shopify/flash-list";
import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useMeasuredSize } from "../../hooks/useMeasuredSize";
import { spacing } from "../../theme";
import { LineHeading } from "./LineHeading";
import type { ReviewRow } from "./reviewRows";
import { TokenEditor } from "./TokenEditor";
import { TokenRow } from "./TokenRow";
import type { CorrectedImage } from "./useCorrectedImage";
import type { TokenSelection } from "./useTokenSelection";

/** The editor's height at the default text size. Its row is not yet measured when it is selected. */
const EDITOR_HEIGHT = 124;

/** Scrolls only when the row is not wholly in view, so a tapped row stays under the finger. */
function revealRow(list: FlashListRef<ReviewRow>, index: number, listHeight: number): void {
  const layout = list.getLayout(index);
  if (layout === undefined) {
    return;
  }
  const top = layout.y - list.getAbsoluteLastScrollOffset();
  const freeHeight = listHeight - Math.max(layout.height, EDITOR_HEIGHT);
  if (top < 0 || top > freeHeight) {
    void list.scrollToIndex({ index, viewOffset: -Math.max(0, freeHeight / 2) });
  }
}

interface TokenListProps {
  rows: ReviewRow[];
  image: CorrectedImage | null;
  selection: TokenSelection;
}

export function TokenList({ rows, image, selection }: TokenListProps) {
  const listRef = useRef<FlashListRef<ReviewRow>>(null);
  const [listSize, handleLayout] = useMeasuredSize();
  const listHeight = listSize?.height;
  const selectedIndex = rows.findIndex((row) => row.key === selection.selectedId);

  // The height changes when the keyboard opens, which keeps the field above it.
  useEffect(() => {
    if (listRef.current !== null && selectedIndex >= 0 && listHeight !== undefined) {
      revealRow(listRef.current, selectedIndex, listHeight);
    }
  }, [selectedIndex, listHeight]);

  function renderRow({ item: row }: ListRenderItemInfo<ReviewRow>) {
    if (row.type === "line") {
      return <LineHeading row={row} />;
    }
    return row.key === selection.selectedId ? (
      <TokenEditor key={row.key} tokenId={row.key} image={image} selection={selection} />
    ) : (
      <TokenRow tokenId={row.key} onEdit={selection.editToken} />
    );
  }

  return (
    <View style={styles.list} onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const getRowKey = (row: ReviewRow) => row.key;
const getRowType = (row: ReviewRow) => row.type;

const styles = StyleSheet.create({
  list: { flex: 1, marginBottom: spacing.xs },
  content: { paddingBottom: spacing.xs },
});
