import type { BoardDocument, Item } from "../../../types";

export interface ItemSheetProps {
  document: BoardDocument;
  item: Item;
}
