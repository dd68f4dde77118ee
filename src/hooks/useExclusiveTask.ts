import { useRef, useState } from "react";

interface ExclusiveTask {
  /** Runs `task`, unless another task of this hook is still running. */
  runTask: (task: () => Promise<void>) => Promise<void>;
  isRunning: boolean;
}

/** Makes a double tap run an action once. State alone is too slow: both taps can precede a render. */
export function useExclusiveTask(): ExclusiveTask {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<void>) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runTask, isRunning };
}
