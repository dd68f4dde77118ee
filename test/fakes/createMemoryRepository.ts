import { getImagePaths } from "../../src/storage/imagePaths";
import { getItemSearchText, normalizeSearchText } from "../../src/storage/searchText";
import { DEFAULT_SETTINGS } from "../../src/types";
import type { BoardDocument, BoardSummary, Capture, DataRepository, Token } from "../../src/types";

/** Callers never share objects with the store, as with a real database. */
function clone<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

function sortNewestFirst<Entity extends { id: string }>(
  records: Entity[],
  getTimestamp: (record: Entity) => string,
): Entity[] {
  const getKey = (record: Entity) => getTimestamp(record) + record.id;
  return [...records].sort((first, second) => (getKey(first) < getKey(second) ? 1 : -1));
}

/** A `DataRepository` that passes the same contract tests as the SQLite repository. */
export function createMemoryRepository(): DataRepository {
  const documents = new Map<string, BoardDocument>();
  const captures = new Map<string, Capture>();
  const tokensByCaptureId = new Map<string, Token[]>();
  let settings = DEFAULT_SETTINGS;

  function findDocument(captureId: string): BoardDocument | undefined {
    return [...documents.values()].find(({ board }) => board.captureId === captureId);
  }

  function summarizeBoard({ board, items }: BoardDocument): BoardSummary {
    return {
      id: board.id,
      title: board.title,
      layout: board.layout,
      updatedAt: board.updatedAt,
      itemCount: items.length,
      checkedCount: items.filter((item) => item.checked).length,
      thumbnailPath: captures.get(board.captureId ?? "")?.thumbnailPath ?? null,
      matchingItem: null,
    };
  }

  function searchBoards(query: string): BoardSummary[] {
    const titleMatches: BoardSummary[] = [];
    const itemMatches: BoardSummary[] = [];
    for (const document of documents.values()) {
      const item = document.items.find((candidate) => getItemSearchText(candidate).includes(query));
      if (normalizeSearchText(document.board.title).includes(query)) {
        titleMatches.push(summarizeBoard(document));
      } else if (item !== undefined) {
        const matchingItem = { text: item.text, owner: item.owner };
        itemMatches.push({ ...summarizeBoard(document), matchingItem });
      }
    }
    return [titleMatches, itemMatches].flatMap((matches) =>
      sortNewestFirst(matches, (summary) => summary.updatedAt),
    );
  }

  function removeCapture(captureId: string) {
    captures.delete(captureId);
    tokensByCaptureId.delete(captureId);
  }

  return {
    async open() {},

    async listBoards(searchText = "", page = { offset: 0, limit: Infinity }) {
      const summaries = searchBoards(normalizeSearchText(searchText));
      return summaries.slice(page.offset, page.offset + page.limit);
    },
    async countBoards() {
      return documents.size;
    },
    async getBoard(boardId) {
      return clone(documents.get(boardId) ?? null);
    },
    async createBoard(document) {
      const { id, captureId } = document.board;
      if (documents.has(id)) {
        throw new Error(`board.id must be unique; received ${id}`);
      }
      if (captureId !== null && (!captures.has(captureId) || findDocument(captureId))) {
        throw new Error(`captureId must name a capture without a board; received ${captureId}`);
      }
      documents.set(id, clone(document));
    },
    async updateBoard(document) {
      if (documents.has(document.board.id)) {
        documents.set(document.board.id, clone(document));
      }
    },
    async deleteBoard(boardId) {
      removeCapture(documents.get(boardId)?.board.captureId ?? "");
      documents.delete(boardId);
    },

    async listUnfinishedCaptures() {
      const unfinishedCaptures = [...captures.values()].filter(({ id }) => !findDocument(id));
      return clone(sortNewestFirst(unfinishedCaptures, (capture) => capture.createdAt));
    },
    async getCapture(captureId) {
      return clone(captures.get(captureId) ?? null);
    },
    async createCapture(capture) {
      if (captures.has(capture.id)) {
        throw new Error(`capture.id must be unique; received ${capture.id}`);
      }
      captures.set(capture.id, clone(capture));
    },
    async updateCapture(capture, tokens) {
      if (!captures.has(capture.id)) {
        return;
      }
      captures.set(capture.id, clone(capture));
      if (tokens !== undefined) {
        tokensByCaptureId.set(capture.id, clone(tokens));
      }
    },
    async deleteCapture(captureId) {
      const document = findDocument(captureId);
      if (document !== undefined) {
        document.board.captureId = null;
      }
      removeCapture(captureId);
    },
    async failRunningCaptures() {
      for (const capture of captures.values()) {
        if (capture.ocrStatus === "running") {
          capture.ocrStatus = "failed";
        }
      }
    },

    async listTokens(captureId) {
      return clone(tokensByCaptureId.get(captureId) ?? []);
    },
    async updateTokens(tokens) {
      for (const { id, captureId, editedText, included } of tokens) {
        const storedToken = tokensByCaptureId.get(captureId)?.find((token) => token.id === id);
        if (storedToken !== undefined) {
          Object.assign(storedToken, { editedText, included });
        }
      }
    },

    async getSettings() {
      return clone(settings);
    },
    async updateSettings(changes) {
      settings = { ...settings, ...clone(changes) };
    },

    async listImagePaths() {
      return [...captures.values()].flatMap(getImagePaths);
    },
    async clearImagePaths() {
      for (const capture of captures.values()) {
        Object.assign(capture, { originalPath: null, correctedPath: null, thumbnailPath: null });
      }
    },
    async getContentByteCount() {
      const records = [...documents.values(), ...captures.values(), ...tokensByCaptureId.values()];
      return records.reduce((total, record) => total + JSON.stringify(record).length, 0);
    },
    async deleteAllRows() {
      documents.clear();
      captures.clear();
      tokensByCaptureId.clear();
      settings = DEFAULT_SETTINGS;
    },
  };
}
