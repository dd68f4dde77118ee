import { getImagePaths } from "../../src/storage/imagePaths";
import { buildCapture, buildDocument, buildTokens } from "./buildRecords";

/** Stores a capture with its tokens and image files. Each token and file contains `text`. */
export async function storeCapture({ repository, imageStore }, capture, text = "Text") {
  for (const path of getImagePaths(capture)) {
    await imageStore.writeImage(path, new TextEncoder().encode(text));
  }
  await repository.createCapture(capture);
  await repository.updateCapture(capture, buildTokens(capture.id, [text, text]));
}

/** Stores a board with the capture `<id>-capture`, whose tokens and files contain its title. */
export async function storeBoard(services, id, options = {}) {
  const document = buildDocument(id, { captureId: `${id}-capture`, ...options });
  await storeCapture(services, buildCapture(document.board.captureId), document.board.title);
  await services.repository.createBoard(document);
  return document;
}
