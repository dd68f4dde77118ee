import { createStepTimer } from "../createStepTimer";

it("does not count a nested step in the outer step", async () => {
  let timeMs = 0;
  const { measureStep, getTimingsMs } = createStepTimer(() => timeMs);

  await measureStep("correction", async () => {
    timeMs += 30;
    await measureStep("recognition", async () => (timeMs += 100));
    timeMs += 5;
  });

  expect(getTimingsMs()).toMatchObject({ correction: 35, recognition: 100, total: 135 });
});
