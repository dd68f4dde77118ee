import { buildCapture, buildDocument, buildTokens } from "../../../test/support/buildRecords";
import { REPOSITORY_FACTORIES } from "../../../test/support/repositoryFactories";

const CAPTURE = buildCapture("capture");
const TOKENS = buildTokens("capture", [..."abcdefghijkl"]);

describe.each(REPOSITORY_FACTORIES)("captures in the $name repository", ({ createRepository }) => {
  let repository;

  beforeEach(async () => {
    repository = createRepository();
    await repository.open();
    await repository.createCapture(CAPTURE);
    await repository.updateCapture(CAPTURE, TOKENS);
  });

  it("returns a created capture with every field", async () => {
    expect(await repository.getCapture("capture")).toEqual(CAPTURE);
  });

  it("returns tokens with every field, in the order given", async () => {
    expect(await repository.listTokens("capture")).toEqual(TOKENS);
  });

  it.each([0.7999999999999999, 1, null])("keeps the confidence %p exactly", async (confidence) => {
    await repository.updateCapture(CAPTURE, [{ ...TOKENS[0], confidence }]);

    expect(await repository.listTokens("capture")).toMatchObject([{ confidence }]);
  });

  it("keeps the tokens when only the capture is updated", async () => {
    const capture = { ...CAPTURE, rotation: 90, contrast: -40, correctedPath: null };
    await repository.updateCapture(capture);

    expect(await repository.getCapture("capture")).toEqual(capture);
    expect(await repository.listTokens("capture")).toEqual(TOKENS);
  });

  it("keeps the link from a board when its capture is updated", async () => {
    await repository.createBoard(buildDocument("board", { captureId: "capture" }));
    await repository.updateCapture({ ...CAPTURE, ocrStatus: "pending" }, []);

    expect((await repository.getBoard("board")).board.captureId).toBe("capture");
  });

  it("removes the tokens when given an empty list", async () => {
    await repository.updateCapture(CAPTURE, []);

    expect(await repository.listTokens("capture")).toEqual([]);
  });

  it("saves only the edited text and included flag of a token", async () => {
    const edit = { editedText: "纸\0张", included: false };
    await repository.updateTokens([{ ...TOKENS[1], ...edit, text: "ignored" }]);

    const expectedTokens = [TOKENS[0], { ...TOKENS[1], ...edit }, ...TOKENS.slice(2)];
    expect(await repository.listTokens("capture")).toEqual(expectedTokens);
  });

  it("does not restore a deleted capture when a late result arrives", async () => {
    await repository.deleteCapture("capture");
    await repository.updateCapture(CAPTURE, TOKENS);
    await repository.updateTokens(TOKENS);

    expect(await repository.getCapture("capture")).toBeNull();
    expect(await repository.listTokens("capture")).toEqual([]);
  });

  it("keeps a board whose capture is deleted", async () => {
    await repository.createBoard(buildDocument("board", { captureId: "capture" }));
    await repository.deleteCapture("capture");

    expect(await repository.getBoard("board")).toEqual(buildDocument("board"));
  });

  it("lists captures without a board, newest first", async () => {
    const newerCapture = buildCapture("a-newer", { createdAt: "2027-02-01T00:00:00.000Z" });
    await repository.createCapture(newerCapture);
    await repository.createCapture(buildCapture("finished"));
    await repository.createBoard(buildDocument("board", { captureId: "finished" }));
    await repository.createBoard(buildDocument("typed"));

    expect(await repository.listUnfinishedCaptures()).toEqual([newerCapture, CAPTURE]);
  });

  it.each([
    ["running", "failed"],
    ["pending", "pending"],
    ["done", "done"],
  ])("leaves a %s capture %s after failRunningCaptures", async (ocrStatus, expectedStatus) => {
    await repository.updateCapture({ ...CAPTURE, ocrStatus });
    await repository.failRunningCaptures();

    expect((await repository.getCapture("capture")).ocrStatus).toBe(expectedStatus);
  });

  it("lists the referenced image paths", async () => {
    await repository.updateCapture({ ...CAPTURE, correctedPath: null });

    expect(await repository.listImagePaths()).toEqual([
      "capture-original.jpg",
      "capture-thumbnail.jpg",
    ]);
  });

  it("clears the image paths and keeps the tokens", async () => {
    await repository.clearImagePaths();

    expect(await repository.listImagePaths()).toEqual([]);
    expect(await repository.listTokens("capture")).toEqual(TOKENS);
  });
});
