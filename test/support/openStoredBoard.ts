import { openBoard } from "../../src/store/board";
import { createAppStore } from "../../src/store/createAppStore";
import type { BoardDocument, Services } from "../../src/types";
import { createFakeServices } from "../fakes/createFakeServices";

/** Stores `document` and opens it in a new store, as the editor does. */
export async function openStoredBoard(document: BoardDocument, overrides?: Partial<Services>) {
  const services = createFakeServices(overrides);
  const store = createAppStore(services);
  await services.repository.createBoard(document);
  await store.dispatch(openBoard(document.board.id));
  return { services, store };
}
