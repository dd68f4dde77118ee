import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { loadNextHistoryPage, selectHistory } from "../../store/history/historySlice";
import { sizes, spacing } from "../../theme";
import type { BoardSummary, Capture } from "../../types";
import { Button, EmptyStateContent } from "../ui";
import { useContentPadding } from "../useContentPadding";
import { BoardRow } from "./BoardRow";
import { DeleteBoardDialog } from "./DeleteBoardDialog";
import { DiscardCaptureDialog } from "./DiscardCaptureDialog";
import { HistoryHeading } from "./HistoryHeading";
import { HistorySkeleton } from "./HistorySkeleton";
import { UnfinishedCaptureRow } from "./UnfinishedCaptureRow";

type HistoryEntry = BoardSummary | Capture;

const isCapture = (entry: HistoryEntry): entry is Capture => "ocrStatus" in entry;
const getEntryType = (entry: HistoryEntry) => (isCapture(entry) ? "capture" : "board");
const getEntryKey = (entry: HistoryEntry) => `${getEntryType(entry)}-${entry.id}`;

/** FlashList otherwise holds the old first row in view, which hides a row added above it. */
const KEEP_SCROLL_OFFSET = { disabled: true };

/** Each search renders every mounted row again, so few rows are kept outside the window. */
const DRAW_DISTANCE_PX = 150;

interface HistoryListProps {
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
  onOpenBoard: (board: BoardSummary) => void;
  onResumeCapture: (capture: Capture) => void;
}

export function HistoryList({
  searchText,
  onSearchTextChange,
  onOpenBoard,
  onResumeCapture,
}: HistoryListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const padding = useContentPadding(sizes.contentMaxWidth);
  const history = useAppSelector(selectHistory);
  const [boardToDelete, setBoardToDelete] = useState<BoardSummary | null>(null);
  const [captureToDiscard, setCaptureToDiscard] = useState<Capture | null>(null);
  const { boards, unfinishedCaptures } = history;
  const isLoading = history.status === "loading";
  const isSearching = history.searchText.trim() !== "";
  const entries = useMemo(
    () => (isSearching ? boards : [...unfinishedCaptures, ...boards]),
    [isSearching, boards, unfinishedCaptures],
  );

  const renderEntry = ({ item: entry }: { item: HistoryEntry }) => (
    <View style={styles.entry}>
      {isCapture(entry) ? (
        <UnfinishedCaptureRow
          capture={entry}
          onResume={onResumeCapture}
          onDiscard={setCaptureToDiscard}
        />
      ) : (
        <BoardRow
          board={entry}
          searchText={history.searchText}
          onOpen={onOpenBoard}
          onDelete={setBoardToDelete}
        />
      )}
    </View>
  );

  const noMatchState = (
    <EmptyStateContent
      icon="search-off"
      title={t("history.noMatch.title")}
      message={t("history.noMatch.message", { searchText: history.searchText.trim() })}
    >
      <Button
        label={t("history.noMatch.action")}
        variant="secondary"
        onPress={() => onSearchTextChange("")}
      />
    </EmptyStateContent>
  );

  return (
    <>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        ListHeaderComponent={
          <HistoryHeading
            boardCount={isLoading ? null : history.boardCount}
            searchText={searchText}
            onSearchTextChange={onSearchTextChange}
          />
        }
        ListEmptyComponent={isSearching ? noMatchState : <HistorySkeleton />}
        drawDistance={DRAW_DISTANCE_PX}
        onEndReached={() => dispatch(loadNextHistoryPage())}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      />
      {boardToDelete && (
        <DeleteBoardDialog board={boardToDelete} onClose={() => setBoardToDelete(null)} />
      )}
      {captureToDiscard && (
        <DiscardCaptureDialog
          captureId={captureToDiscard.id}
          onClose={() => setCaptureToDiscard(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: spacing.md } });
