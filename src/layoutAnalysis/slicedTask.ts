/** Work that yields wherever the JavaScript thread may do something else. */
export type SlicedTask<Result> = Generator<void, Result, void>;

export function runAtOnce<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Lets touches and rendering through between the slices of `task`. */
export async function runInSlices<Result>(task: SlicedTask<Result>): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    step = task.next();
  }
  return step.value;
}
