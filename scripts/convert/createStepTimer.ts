type StepName = "imageImport" | "cornerDetection" | "correction" | "recognition" | "layoutAnalysis";

/** Times sequential steps. A step that runs inside another is not counted in the outer one. */
export function createStepTimer(getTimeMs: () => number = () => performance.now()) {
  const startMs = getTimeMs();
  const durationsMs: Record<StepName, number> = {
    imageImport: 0,
    cornerDetection: 0,
    correction: 0,
    recognition: 0,
    layoutAnalysis: 0,
  };
  let countedMs = 0;

  async function measureStep<Result>(name: StepName, run: () => Promise<Result>): Promise<Result> {
    const stepStartMs = getTimeMs();
    const countedAtStartMs = countedMs;
    const result = await run();
    const nestedMs = countedMs - countedAtStartMs;
    const durationMs = getTimeMs() - stepStartMs - nestedMs;
    durationsMs[name] += durationMs;
    countedMs += durationMs;
    return result;
  }

  function getTimingsMs(): Record<string, number> {
    const entries = Object.entries({ ...durationsMs, total: getTimeMs() - startMs });
    return Object.fromEntries(entries.map(([name, durationMs]) => [name, Math.round(durationMs)]));
  }

  return { measureStep, getTimingsMs };
}
