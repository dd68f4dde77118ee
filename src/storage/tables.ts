import type { Board, Capture, Column, Item, Token } from "../types";
import { getItemSearchText, normalizeSearchText } from "./searchText";
import { defineTable } from "./table";

/** `columnIds` is not stored, because the order of the board's columns determines it. */
export const boardTable = defineTable<Omit<Board, "columnIds">>({
  name: "boards",
  columns: {
    id: { name: "id" },
    title: { name: "title" },
    layout: { name: "layout" },
    captureId: { name: "capture_id" },
    createdAt: { name: "created_at" },
    updatedAt: { name: "updated_at" },
    exportedAt: { name: "exported_at" },
    searchText: { name: "search_text", derive: (board) => normalizeSearchText(board.title) },
  },
});

export const columnTable = defineTable<Column>({
  name: "columns",
  columns: {
    id: { name: "id" },
    boardId: { name: "board_id" },
    name: { name: "name" },
    order: { name: "sort_order" },
  },
});

export const itemTable = defineTable<Item>({
  name: "items",
  columns: {
    id: { name: "id" },
    boardId: { name: "board_id" },
    columnId: { name: "column_id" },
    order: { name: "sort_order" },
    text: { name: "text" },
    checked: { name: "checked", type: "boolean" },
    owner: { name: "owner" },
    dueDate: { name: "due_date" },
    sourceTokenIds: { name: "source_token_ids", type: "json" },
    reminderId: { name: "reminder_id" },
    searchText: { name: "search_text", derive: getItemSearchText },
  },
});

export const captureTable = defineTable<Capture>({
  name: "captures",
  columns: {
    id: { name: "id" },
    originalPath: { name: "original_path" },
    correctedPath: { name: "corrected_path" },
    thumbnailPath: { name: "thumbnail_path" },
    corners: { name: "corners", type: "json" },
    detectedCorners: { name: "detected_corners", type: "json" },
    rotation: { name: "rotation" },
    removeShadows: { name: "remove_shadows", type: "boolean" },
    monochrome: { name: "monochrome", type: "boolean" },
    contrast: { name: "contrast" },
    width: { name: "width" },
    height: { name: "height" },
    ocrStatus: { name: "ocr_status" },
    createdAt: { name: "created_at" },
  },
});

export const tokenTable = defineTable<Token>({
  name: "tokens",
  columns: {
    id: { name: "id" },
    captureId: { name: "capture_id" },
    text: { name: "text" },
    editedText: { name: "edited_text" },
    box: { name: "box", type: "json" },
    // SQLite prints a REAL with 15 digits, which could move a value across a confidence threshold.
    confidence: { name: "confidence", type: "json" },
    language: { name: "language" },
    lineIndex: { name: "line_index" },
    hasLeadingSpace: { name: "has_leading_space", type: "boolean" },
    included: { name: "included", type: "boolean" },
    sortOrder: { name: "sort_order", derive: (_token, index) => index },
  },
});
