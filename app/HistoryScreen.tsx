import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { PhotoImportStatus } from "../src/components/capture/PhotoImportStatus";
import { HistoryHeader } from "../src/components/history/HistoryHeader";
import { HistoryList } from "../src/components/history/HistoryList";
import { Button, EmptyState, Screen } from "../src/components/ui";
import { useAppStateChange } from "../src/hooks/useAppStateChange";
import { usePhotoImport } from "../src/hooks/usePhotoImport";
import { useAppDispatch, useAppSelector } from "../src/hooks/useStore";
import { flushSave } from "../src/store/board";
import { loadHistory, selectHistory } from "../src/store/history/historySlice";
import type { BoardSummary, Capture } from "../src/types";
import type { ScreenProps } from "./routes";

export function HistoryScreen({ navigation }: ScreenProps<"History">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status, boardCount, unfinishedCaptures } = useAppSelector(selectHistory);
  const [searchText, setSearchText] = useState("");
  const photoImport = usePhotoImport((captureId) =>
    navigation.navigate("Correction", { captureId }),
  );
  const isEmpty = status === "loaded" && boardCount === 0 && unfinishedCaptures.length === 0;

  // The empty state has no search field, so a search left behind would hide the next board.
  if (isEmpty && searchText !== "") {
    setSearchText("");
  }

  // History regains focus before the editor unmounts, so the editor's last edit is saved first.
  const reloadHistory = useCallback(() => {
    void dispatch(flushSave()).then(() => dispatch(loadHistory(searchText)));
  }, [dispatch, searchText]);
  useFocusEffect(reloadHistory);

  // Rows say "Today" and "Yesterday", which go stale while the app is in the background.
  useAppStateChange((isActive) => {
    if (isActive && navigation.isFocused()) {
      reloadHistory();
    }
  });

  const startCapture = () => navigation.navigate("Capture");

  const openBoard = useCallback(
    (board: BoardSummary) => navigation.navigate("Board", { boardId: board.id }),
    [navigation],
  );

  const resumeCapture = useCallback(
    ({ id: captureId, ocrStatus }: Capture) => {
      const hasRecognitionEnded = ocrStatus === "done" || ocrStatus === "failed";
      navigation.navigate(hasRecognitionEnded ? "Review" : "Correction", { captureId });
    },
    [navigation],
  );

  function renderContent() {
    if (status === "failed") {
      return (
        <EmptyState
          icon="error-outline"
          tone="danger"
          title={t("history.error.title")}
          message={t("history.error.message")}
        >
          <Button label={t("common.retry")} onPress={reloadHistory} />
        </EmptyState>
      );
    }
    if (isEmpty) {
      return (
        <EmptyState
          icon="document-scanner"
          title={t("history.empty.title")}
          message={t("history.empty.message")}
        >
          <Button label={t("history.empty.capture")} icon="photo-camera" onPress={startCapture} />
          <Button
            label={t("common.choosePhoto")}
            icon="photo-library"
            variant="secondary"
            disabled={photoImport.isImporting}
            onPress={photoImport.choosePhoto}
          />
        </EmptyState>
      );
    }
    return (
      <HistoryList
        searchText={searchText}
        onSearchTextChange={setSearchText}
        onOpenBoard={openBoard}
        onResumeCapture={resumeCapture}
      />
    );
  }

  return (
    <Screen
      header={
        <HistoryHeader
          onOpenSettings={() => navigation.navigate("Settings")}
          onCapture={startCapture}
        />
      }
    >
      {renderContent()}
      <PhotoImportStatus photoImport={photoImport} />
    </Screen>
  );
}
