import { FlashList } from "@shopify/flash-list";
import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMeasuredSize } from "../../hooks/useMeasuredSize";
import { spacing } from "../../theme";
import { LineHeading } from "./LineHeading";
import type { ReviewRow } from "./reviewRows";
import { TokenEditor } from "./TokenEditor";
import { TokenRow } from "./TokenRow";
import type { CorrectedImage } from "./useCorrectedImage";
import { useRowReveal } from "./useRowReveal";
import type { TokenSelection } from "./useTokenSelection";

/**
 * FlashList estimates a row that is added after its first layout from the rows it has measured, and
 * any earlier row as 200 points. Loading these first makes the offset of a distant row accurate.
 */
const FIRST_BATCH_ROW_COUNT = 40;
const DRAW_DISTANCE = 100;

interface TokenListProps {
  rows: ReviewRow[];
  image: CorrectedImage | null;
  selection: TokenSelection;
}

export function TokenList({ rows, image, selection }: TokenListProps) {
  const listRef = useRef<FlashListRef<ReviewRow>>(null);
  const [listSize, handleLayout] = useMeasuredSize();
  const [hasLoaded, setHasLoaded] = useState(false);
  const selectedIndex = rows.findIndex((row) => row.key === selection.selectedId);
  const revealHandlers = useRowReveal(listRef, selectedIndex, listSize?.height);
  const loadedRows = useMemo(
    () => (hasLoaded ? rows : rows.slice(0, FIRST_BATCH_ROW_COUNT)),
    [hasLoaded, rows],
  );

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
        data={loadedRows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={(row) => (row.key === selection.selectedId ? "editor" : row.type)}
        drawDistance={DRAW_DISTANCE}
        onLoad={() => setHasLoaded(true)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
        {...revealHandlers}
      />
    </View>
  );
}

const getRowKey = (row: ReviewRow) => row.key;

const styles = StyleSheet.create({
  list: { flex: 1, marginBottom: spacing.xs },
  content: { paddingBottom: spacing.xs },
});
