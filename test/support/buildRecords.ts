import type { Board, BoardDocument, Capture, Item, Quadrilateral, Token } from "../../src/types";

const TIMESTAMP = "2027-01-05T09:30:00.000Z";

const CORNERS: Quadrilateral = [
  { x: 0.1, y: 0.125 },
  { x: 0.9, y: 1 / 9 },
  { x: 0.95, y: 0.9 },
  { x: 0, y: 1 },
];

export function buildCapture(id: string, overrides: Partial<Capture> = {}): Capture {
  return {
    id,
    originalPath: `${id}-original.jpg`,
    correctedPath: `${id}-corrected.jpg`,
    thumbnailPath: `${id}-thumbnail.jpg`,
    corners: CORNERS,
    detectedCorners: CORNERS,
    rotation: 0,
    removeShadows: true,
    monochrome: false,
    contrast: 0,
    width: 1600,
    height: 1200,
    ocrStatus: "done",
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** One token a line. */
export function buildTokens(captureId: string, texts: string[]): Token[] {
  return texts.map((text, index) => ({
    id: `${captureId}-token-${index}`,
    captureId,
    text,
    editedText: null,
    box: { x: 0.1, y: index / texts.length, w: 1 / 3, h: 0.8 / texts.length },
    confidence: 0.95,
    language: "en",
    lineIndex: index,
    hasLeadingSpace: false,
    included: true,
  }));
}

export interface DocumentOptions extends Partial<Board> {
  /** Makes a kanban board whose column ids equal these names. Items default to the first column. */
  columnNames?: string[];
  /** An item's text, or its fields. */
  items?: (string | Partial<Item>)[];
}

export function buildDocument(id: string, options: DocumentOptions = {}): BoardDocument {
  const { columnNames = [], items = [], ...boardOverrides } = options;
  return {
    board: {
      id,
      title: id,
      layout: columnNames.length > 0 ? "kanban" : "checklist",
      captureId: null,
      columnIds: columnNames,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      exportedAt: null,
      ...boardOverrides,
    },
    columns: columnNames.map((name, order) => ({ id: name, boardId: id, name, order })),
    items: items.map((item, order) => ({
      id: `${id}-item-${order}`,
      boardId: id,
      columnId: columnNames[0] ?? null,
      order,
      text: "",
      checked: false,
      owner: "",
      dueDate: null,
      sourceTokenIds: [],
      reminderId: null,
      ...(typeof item === "string" ? { text: item } : item),
    })),
  };
}
