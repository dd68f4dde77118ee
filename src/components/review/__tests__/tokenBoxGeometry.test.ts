import { correctTokens } from "../../../../test/support/buildWordTokens";
import { SAMPLE_TOKENS } from "../../../../test/support/captureFixtures";
import { createBoxPaths, findTokenNear } from "../tokenBoxGeometry";

const IMAGE_RECT = { x: 0, y: 0, width: 1000, height: 1000 };
const RED_BOX_PATH = "M160 60H240V100H160Z";

it("draws a 0.40 token in the low path", () => {
  expect(createBoxPaths(SAMPLE_TOKENS, IMAGE_RECT).low).toBe(RED_BOX_PATH);
});

it("strikes an excluded token through, whatever its confidence", () => {
  const paths = createBoxPaths(correctTokens(SAMPLE_TOKENS, { rnarkers: null }), IMAGE_RECT);

  expect(paths).toMatchObject({ low: "", excluded: `${RED_BOX_PATH}M160 80h80` });
});

it("finds the nearer token for a tap between two boxes", () => {
  expect(findTokenNear(SAMPLE_TOKENS, { x: 157, y: 80 }, IMAGE_RECT, 22).text).toBe("rnarkers");
});

it("finds no token for a tap far from every box", () => {
  expect(findTokenNear(SAMPLE_TOKENS, { x: 600, y: 600 }, IMAGE_RECT, 22)).toBeNull();
});
