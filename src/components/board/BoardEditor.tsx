import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBoardSource } from "../../hooks/useBoardSource";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { flushSave, selectBoardDocument, selectHasUnsavedTitle } from "../../store/board";
import { spacing, useWindowLayout } from "../../theme";
import { SourcePanel } from "../source/SourcePanel";
import { SourceSheet } from "../source/SourceSheet";
import { Screen } from "../ui";
import { BoardHeading } from "./BoardHeading";
import { BoardToolbar } from "./BoardToolbar";
import { EditorActionsContext, SelectionContext } from "./editorContext";
import { KanbanBoard } from "./kanban/KanbanBoard";
import { ListBoard } from "./ListBoard";
import { SaveErrorBanner } from "./SaveErrorBanner";
import { EditorSheets } from "./sheets/EditorSheets";
import { useEditorState } from "./useEditorState";

const SOURCE_PANEL_WIDTH = 388;

interface BoardEditorProps {
  onBack: () => void;
  onReviewText: (captureId: string) => void;
}

/** Edits the board that is open in the store. */
export function BoardEditor({ onBack, onReviewText }: BoardEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const { isWide, isShort, gutter } = useWindowLayout();
  const { actions, sheet, selection } = useEditorState();
  useBoardSource(() => actions.showUndoToast(t("source.boardCorrected")));
  const layout = useAppSelector((state) => selectBoardDocument(state)?.board.layout);
  const captureId = useAppSelector((state) => selectBoardDocument(state)?.board.captureId);
  const hasUnsavedTitle = useAppSelector(selectHasUnsavedTitle);
  const isKeyboardVisible = useIsKeyboardVisible();

  if (layout === undefined) {
    return null;
  }
  const sourceItemId = selection?.isSourceOpen ? selection.itemId : null;
  const isPanelOpen = isWide && sourceItemId !== null;
  // A list has its own side margins, but columns scroll up to the edge of the board.
  const panelGap = layout === "kanban" ? spacing.lg : 0;
  const panelSpace = isPanelOpen ? panelGap + SOURCE_PANEL_WIDTH + gutter : 0;
  const boardWidth = windowWidth - insets.left - insets.right - panelSpace;
  const isTypingItem = isKeyboardVisible && Boolean(selection?.caretPosition);
  // On a phone in landscape, the keyboard leaves room for the item only.
  const isHeadingHidden = isShort && isTypingItem && !hasUnsavedTitle;
  const reviewText = captureId
    ? () => {
        void dispatch(flushSave());
        onReviewText(captureId);
      }
    : undefined;

  return (
    <EditorActionsContext value={actions}>
      <Screen avoidsKeyboard={false} header={<BoardToolbar onBack={onBack} />}>
        <SaveErrorBanner />
        {!isHeadingHidden && <BoardHeading layout={layout} onReviewText={reviewText} />}
        <View style={[styles.body, { marginBottom: Math.max(insets.bottom, spacing.lg) }]}>
          <SelectionContext value={selection}>
            {layout === "kanban" ? (
              <KanbanBoard width={boardWidth} />
            ) : (
              <ListBoard key={layout} layout={layout} width={boardWidth} />
            )}
          </SelectionContext>
          {isPanelOpen && (
            <View style={[styles.panel, { marginLeft: panelGap, marginRight: gutter }]}>
              <SourcePanel itemId={sourceItemId} onClose={actions.closeSource} />
            </View>
          )}
        </View>
      </Screen>
      {!isWide && sourceItemId !== null && (
        <SourceSheet itemId={sourceItemId} onClose={actions.closeSource} />
      )}
      {sheet && <EditorSheets sheet={sheet} onBoardDeleted={onBack} onReviewText={reviewText} />}
    </EditorActionsContext>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: "row" },
  panel: { width: SOURCE_PANEL_WIDTH },
});
