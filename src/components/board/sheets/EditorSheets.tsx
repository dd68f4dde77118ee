import { useAppSelector } from "../../../hooks/useStore";
import { selectBoardDocument } from "../../../store/board";
import { ExportSheet } from "../../export/ExportSheet";
import { DeleteBoardDialog } from "../../history/DeleteBoardDialog";
import { RemindersSheet } from "../../reminders/RemindersSheet";
import { useEditorActions } from "../editorContext";
import type { EditorSheet } from "../editorContext";
import { BoardMenu } from "./BoardMenu";
import { ColumnMenu } from "./ColumnMenu";
import { ColumnNameSheet } from "./ColumnNameSheet";
import { DueDateSheet } from "./DueDateSheet";
import { ItemMenu } from "./ItemMenu";
import { MoveToMenu } from "./MoveToMenu";
import { OwnerSheet } from "./OwnerSheet";
import { SplitSheet } from "./SplitSheet";

const ITEM_SHEETS = {
  itemMenu: ItemMenu,
  owner: OwnerSheet,
  dueDate: DueDateSheet,
  moveTo: MoveToMenu,
  split: SplitSheet,
};

interface EditorSheetsProps {
  sheet: EditorSheet;
  onBoardDeleted: () => void;
  onReviewText?: () => void;
}

export function EditorSheets({ sheet, onBoardDeleted, onReviewText }: EditorSheetsProps) {
  const { closeSheet } = useEditorActions();
  const document = useAppSelector(selectBoardDocument);

  if (document === null) {
    return null;
  }
  if ("itemId" in sheet) {
    const ItemSheet = ITEM_SHEETS[sheet.type];
    const item = document.items.find(({ id }) => id === sheet.itemId);
    return item && <ItemSheet document={document} item={item} />;
  }
  if ("columnId" in sheet) {
    const column = document.columns.find(({ id }) => id === sheet.columnId);
    return sheet.type === "columnMenu"
      ? column && <ColumnMenu document={document} column={column} />
      : column && <ColumnNameSheet column={column} />;
  }
  switch (sheet.type) {
    case "export":
      return <ExportSheet onClose={closeSheet} />;
    case "reminders":
      return <RemindersSheet onClose={closeSheet} />;
    case "boardMenu":
      return <BoardMenu title={document.board.title} onReviewText={onReviewText} />;
    case "addColumn":
      return <ColumnNameSheet column={null} />;
    case "deleteBoard":
      return (
        <DeleteBoardDialog
          board={document.board}
          onClose={closeSheet}
          onDeleted={() => {
            closeSheet();
            onBoardDeleted();
          }}
        />
      );
  }
}
