const MOVE_STEP_COUNT = 12;
/** Chromium turns a release in motion into a fling, and takes the next tap as a request to stop it. */
const FLING_PREVENTION_DELAY_MS = 150;

export async function getCenter(locator) {
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts one finger down at `start`, with real touch events, and returns its controls. */
export async function startTouch(page, start) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  let position = start;
  await dispatchTouch("touchStart", [start]);

  return {
    async moveTo(end) {
      for (let stepIndex = 1; stepIndex <= MOVE_STEP_COUNT; stepIndex++) {
        const fraction = stepIndex / MOVE_STEP_COUNT;
        const x = position.x + (end.x - position.x) * fraction;
        const y = position.y + (end.y - position.y) * fraction;
        await dispatchTouch("touchMove", [{ x, y }]);
      }
      position = end;
    },
    async release() {
      await page.waitForTimeout(FLING_PREVENTION_DELAY_MS);
      await dispatchTouch("touchEnd", []);
      await session.detach();
    },
  };
}

export async function dragByTouch(page, start, end, { holdMs = 0 } = {}) {
  const touch = await startTouch(page, start);
  await page.waitForTimeout(holdMs);
  await touch.moveTo(end);
  await touch.release();
}

export async function pinchOpen(page, center, startDistance, endDistance) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, distance) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: center.x + (side * distance) / 2,
        y: center.y,
      })),
    });
  await dispatchTouch("touchStart", startDistance);
  for (let distance = startDistance; distance <= endDistance; distance += 10) {
    await dispatchTouch("touchMove", distance);
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
