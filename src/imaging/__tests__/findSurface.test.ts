import { readFileSync } from "node:fs";
import path from "node:path";

import { createNodeImageProcessor } from "../../../scripts/node/createNodeImageProcessor";
import { createCorners, createPixels } from "../../../test/support/testImages";
import { FULL_FRAME, getDistance, getTurn, scaleCorners } from "../quadrilateral";
import { findSurface } from "../surface/findSurface";

const FIXTURE_DIRECTORY = path.resolve(__dirname, "../../../test/fixtures/photos");
const SIZE = { width: 400, height: 300 };
const BOARD = createCorners([70, 50], [330, 35], [340, 250], [60, 235]);
const [SURFACE_LEVEL, WALL_LEVEL, INK_LEVEL] = [235, 150, 40];

/** A layer returns the grey level at a point, given the level that the layers under it left. */
function fillShape(corners, getLevel) {
  return (point, level) =>
    corners.every((corner, index) => getTurn(corner, corners[(index + 1) % 4], point) >= 0)
      ? getLevel(point, level)
      : level;
}

function createRectangle(left, top, right, bottom) {
  return createCorners([left, top], [right, top], [right, bottom], [left, bottom]);
}

function paintShape(corners, level) {
  return fillShape(corners, () => level);
}

/** Rows of small rings, which have the strokes of letters. */
function writeText(left, top, right, bottom, inkLevel = INK_LEVEL) {
  return fillShape(createRectangle(left, top, right, bottom), ({ x, y }, level) => {
    const radius = Math.hypot(((x - left) % 11) - 5, ((y - top) % 16) - 5);
    return Math.abs(radius - 3.5) < 0.9 ? inkLevel : level;
  });
}

/** Print so small that its words merge into dashes, with a few upright strokes between the rows. */
function writeSmallPrint(left, top, right, bottom) {
  return fillShape(createRectangle(left, top, right, bottom), ({ x, y }, level) => {
    const isDash = x % 12 < 8 && y % 24 >= 4 && y % 24 < 6;
    const isUpright = x % 12 < 2 && y % 24 >= 15 && y % 24 < 21;
    return isDash || isUpright ? 130 : level;
  });
}

function drawRectangle(left, top, right, bottom) {
  const outer = paintShape(createRectangle(left, top, right, bottom), INK_LEVEL);
  const inner = paintShape(
    createRectangle(left + 2, top + 2, right - 2, bottom - 2),
    SURFACE_LEVEL,
  );
  return (point, level) => inner(point, outer(point, level));
}

function detectScene(backgroundLevel, ...layers) {
  const getLevel = (x, y) =>
    layers.reduce((level, layer) => layer({ x, y }, level), backgroundLevel);
  const offsets = [0.125, 0.375, 0.625, 0.875];
  const pixels = createPixels(SIZE, (x, y) => {
    const levels = offsets.map((offset, index) =>
      getLevel(x + offset, y + offsets[(index * 3 + 1) % 4]),
    );
    return Array(3).fill(levels.reduce((sum, level) => sum + level) / levels.length);
  });
  return findSurface(pixels);
}

function getCornerErrorPx(detection, expectedCorners, size = SIZE) {
  const corners = scaleCorners(detection.corners, size);
  return Math.max(...corners.map((corner, index) => getDistance(corner, expectedCorners[index])));
}

const board = paintShape(BOARD, SURFACE_LEVEL);
const text = writeText(110, 90, 264, 170);

describe("finds the board", () => {
  const frame = paintShape(createCorners([62, 43], [337, 26], [348, 259], [52, 243]), 30);
  const tray = paintShape(createCorners([60, 236], [340, 251], [341, 263], [59, 248]), 90);
  const door = paintShape(createCorners([330, 35], [372, 33], [385, 253], [340, 250]), 100);
  const shadow = fillShape(createRectangle(220, 130, 400, 300), (_point, level) => level * 0.6);
  const blinds = fillShape(createRectangle(355, 40, 385, 260), ({ x, y }) =>
    x > 358 && x < 382 && y % 6 < 1.5 ? 150 : SURFACE_LEVEL,
  );
  const glare = ({ x, y }, level) =>
    Math.min(255, level + 300 * Math.exp(-((x - 200) ** 2 + (y - 42) ** 2) / 900));

  it.each([
    ["on a grey wall", WALL_LEVEL, [board, text]],
    ["on a white wall", SURFACE_LEVEL - 8, [board, text]],
    ["inside its frame", WALL_LEVEL, [frame, board, text]],
    ["above its tray", WALL_LEVEL, [tray, board, text]],
    ["beside a door", WALL_LEVEL, [door, board, text]],
    ["beside blinds", WALL_LEVEL, [blinds, board, text]],
    ["under a shadow", WALL_LEVEL, [board, text, shadow]],
    ["with glare on an edge", WALL_LEVEL, [board, text, glare]],
    ["around a drawn rectangle", WALL_LEVEL, [board, drawRectangle(90, 70, 310, 215), text]],
    ["when it is blank", WALL_LEVEL, [board]],
  ])("%s", (_name, wallLevel, layers) => {
    expect(getCornerErrorPx(detectScene(wallLevel, ...layers), BOARD)).toBeLessThan(3);
  });

  it.each(["acceptance", "checklist_04", "kanban_02", "notes_02"])("in %s.jpg", async (name) => {
    const imageProcessor = await createNodeImageProcessor();
    const truth = JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, `${name}.json`), "utf8"));
    const photo = await imageProcessor.decodeImage(
      readFileSync(path.join(FIXTURE_DIRECTORY, `${name}.jpg`)),
    );

    const detection = await imageProcessor.detectSurface(photo);

    const errorPx = getCornerErrorPx(detection, scaleCorners(truth.corners, photo), photo);
    expect(errorPx).toBeLessThan(0.02 * Math.hypot(photo.width, photo.height));
  });
});

describe("returns the full frame", () => {
  const sheet = paintShape(createRectangle(90, 70, 310, 215), 180);
  const cutOffBoard = paintShape(createRectangle(60, 40, 420, 250), SURFACE_LEVEL);
  const columnRule = paintShape(createRectangle(300, 40, 302, 250), INK_LEVEL);

  it.each([
    ["for a plain photo", SURFACE_LEVEL, []],
    ["when the board overfills the photo", SURFACE_LEVEL, [text]],
    ["for a drawn rectangle", SURFACE_LEVEL, [drawRectangle(90, 70, 310, 215), text]],
    ["when an edge is outside the photo", WALL_LEVEL, [cutOffBoard, text]],
    ["when a column rule replaces that edge", WALL_LEVEL, [cutOffBoard, columnRule, text]],
    ["for a sheet with text beside it", SURFACE_LEVEL, [sheet, text, writeText(100, 20, 166, 36)]],
    [
      "for one large block letter",
      SURFACE_LEVEL,
      [paintShape(createRectangle(40, 60, 180, 220), 30)],
    ],
  ])("%s", (_name, backgroundLevel, layers) => {
    expect(detectScene(backgroundLevel, ...layers).corners).toEqual(FULL_FRAME);
  });

  it("when a rule replaces the missing edge of a board on a white wall", () => {
    const toplessBoard = paintShape(createRectangle(60, -20, 340, 250), SURFACE_LEVEL);
    const titleRule = paintShape(createRectangle(60, 20, 340, 22), INK_LEVEL);

    const detection = detectScene(SURFACE_LEVEL - 20, toplessBoard, titleRule, text);

    expect(detection.corners).toEqual(FULL_FRAME);
  });

  it("when a row of sticky notes replaces the missing edge", () => {
    const toplessBoard = paintShape(createRectangle(60, -20, 340, 250), SURFACE_LEVEL);
    const notes = [70, 138, 206, 274].map((left) =>
      paintShape(createRectangle(left, 30, left + 52, 70), 170),
    );

    const detection = detectScene(WALL_LEVEL, toplessBoard, ...notes, text);

    expect(detection.corners).toEqual(FULL_FRAME);
  });

  it("for a photo of one pixel", () => {
    const pixels = createPixels({ width: 1, height: 1 }, () => [200, 200, 200]);

    expect(findSurface(pixels).corners).toEqual(FULL_FRAME);
  });
});

it("keeps the small print of a second board", () => {
  const secondBoard = paintShape(createRectangle(5, 90, 52, 200), SURFACE_LEVEL);
  const smallPrint = writeSmallPrint(12, 100, 46, 190);

  const detection = detectScene(WALL_LEVEL, board, text, secondBoard, smallPrint);

  const [topLeft, , , bottomLeft] = scaleCorners(detection.corners, SIZE);
  expect(Math.max(topLeft.x, bottomLeft.x)).toBeLessThan(12);
});

describe("isLight", () => {
  it("is true for a dimly lit whiteboard", () => {
    expect(detectScene(60, paintShape(BOARD, 105), text).isLight).toBe(true);
  });

  it("is false for a blackboard on a light wall", () => {
    const chalk = writeText(110, 90, 264, 170, 220);

    expect(detectScene(220, paintShape(BOARD, 85), chalk).isLight).toBe(false);
  });
});
