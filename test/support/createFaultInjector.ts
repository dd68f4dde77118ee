const WRITE_METHOD_NAMES = ["execAsync", "runAsync", "writeImage", "deleteImages", "clearCaches"];

/**
 * Counts writes across the wrapped database and image store, and fails the one at `failingIndex`.
 * After a `crash` every later write fails too, so no error handler can clean up.
 */
export function createFaultInjector(failingIndex: number, kind: "error" | "diskFull" | "crash") {
  let writeCount = 0;

  function wrapWrite(write, createError) {
    return async (...parameters) => {
      const index = writeCount++;
      if (index === failingIndex || (kind === "crash" && index > failingIndex)) {
        throw createError();
      }
      return write(...parameters);
    };
  }

  return {
    getWriteCount: () => writeCount,
    wrapWrites(target, createDiskFullError) {
      const createError = kind === "diskFull" ? createDiskFullError : () => new Error("I/O error");
      const writeMethods = WRITE_METHOD_NAMES.filter((name) => name in target).map((name) => [
        name,
        wrapWrite(target[name], createError),
      ]);
      return { ...target, ...Object.fromEntries(writeMethods) };
    },
  };
}
