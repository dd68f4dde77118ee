import * as fc from "fast-check";

import {
  createEdit,
  createLayoutEdit,
  documents,
  editSeeds,
  layouts,
  PROPERTY_OPTIONS,
} from "../../../test/support/boardEditArbitraries";
import { applyEdit } from "../applyEdit";
import { createUndoHistory, recordEdit, redoEdit, undoEdit } from "../undoHistory";

const seedLists = fc.array(editSeeds, { maxLength: 30, size: "max" });

function recordEdits(document, seeds) {
  return seeds.reduce(
    (history, seed) =>
      recordEdit(history, createEdit(history.document, seed), document.board.updatedAt),
    createUndoHistory(document),
  );
}

function undoAll(history) {
  const { updatedAt } = history.document.board;
  return history.undoSteps.reduce((result) => undoEdit(result, updatedAt), history);
}

function redoAll(history) {
  const { updatedAt } = history.document.board;
  return history.redoSteps.reduce((result) => redoEdit(result, updatedAt), history);
}

function getContentById({ items }) {
  return Object.fromEntries(items.map((item) => [item.id, { ...item, columnId: null, order: 0 }]));
}

it("restores the board when any edit sequence is undone", () => {
  fc.assert(
    fc.property(documents, seedLists, (document, seeds) => {
      expect(undoAll(recordEdits(document, seeds)).document).toEqual(document);
    }),
    PROPERTY_OPTIONS,
  );
});

it("restores the edited board when the undone sequence is redone", () => {
  fc.assert(
    fc.property(documents, seedLists, (document, seeds) => {
      const history = recordEdits(document, seeds);

      expect(redoAll(undoAll(history)).document).toEqual(history.document);
    }),
    PROPERTY_OPTIONS,
  );
});

it("loses no item and no field in any sequence of layout switches", () => {
  fc.assert(
    fc.property(documents, fc.array(layouts, { minLength: 1 }), (document, layoutSequence) => {
      const edits = layoutSequence.map((layout, index) => createLayoutEdit(layout, index));
      const switchedDocument = edits.reduce(applyEdit, document);

      expect(getContentById(switchedDocument)).toEqual(getContentById(document));
    }),
    PROPERTY_OPTIONS,
  );
});

it("keeps the items sorted by column and then by distinct sort keys", () => {
  fc.assert(
    fc.property(documents, seedLists, (document, seeds) => {
      const { board, items } = recordEdits(document, seeds).document;
      const getColumnIndex = (item) => board.columnIds.indexOf(item.columnId);
      const differences = items
        .slice(1)
        .map(
          (item, index) =>
            getColumnIndex(item) - getColumnIndex(items[index]) || item.order - items[index].order,
        );

      expect(differences.filter((difference) => difference <= 0)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
