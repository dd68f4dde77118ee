/** Connected-component labelling on horizontal runs, which touches each pixel once. */
import type { Bounds } from "./bounds";
import type { GrayMap } from "./inferenceModels";

/** Adjacent pixels of row `y`. `right` is exclusive. */
export interface Run {
  y: number;
  left: number;
  right: number;
}

export interface Component extends Bounds {
  runs: Run[];
  area: number;
}

/** Returns the runs of pixels whose value is above `threshold`, in row order. */
export function findRuns({ data, width, height }: GrayMap, threshold: number): Run[] {
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    const rowEnd = rowStart + width;
    for (let index = rowStart; index < rowEnd; index++) {
      if (data[index] <= threshold) continue;
      const left = index - rowStart;
      while (index < rowEnd && data[index] > threshold) index++;
      runs.push({ y, left, right: index - rowStart });
    }
  }
  return runs;
}

function findRoot(parents: Int32Array, index: number): number {
  let root = index;
  while (parents[root] !== root) {
    parents[root] = parents[parents[root]];
    root = parents[root];
  }
  return root;
}

/** Returns a union-find forest in which runs that touch, also diagonally, share a root. */
function linkRuns(runs: Run[]): Int32Array {
  const parents = Int32Array.from(runs, (_, index) => index);
  let firstAboveIndex = 0;
  runs.forEach(({ y, left, right }, index) => {
    const isBefore = (run: Run) => run.y < y - 1 || (run.y < y && run.right < left);
    while (isBefore(runs[firstAboveIndex])) firstAboveIndex++;
    for (let above = firstAboveIndex; runs[above].y < y && runs[above].left <= right; above++) {
      parents[findRoot(parents, index)] = findRoot(parents, above);
    }
  });
  return parents;
}

function createComponent(runs: Run[]): Component {
  let left = Infinity;
  let right = 0;
  let area = 0;
  for (const run of runs) {
    if (run.left < left) left = run.left;
    if (run.right > right) right = run.right;
    area += run.right - run.left;
  }
  return { left, right, top: runs[0].y, bottom: runs[runs.length - 1].y + 1, runs, area };
}

/** Groups `runs`, which are in row order, into 8-connected components. */
export function findComponents(runs: Run[]): Component[] {
  const parents = linkRuns(runs);
  const runsByRoot = new Map<number, Run[]>();
  runs.forEach((run, index) => {
    const root = findRoot(parents, index);
    const group = runsByRoot.get(root);
    if (group) group.push(run);
    else runsByRoot.set(root, [run]);
  });
  return [...runsByRoot.values()].map(createComponent);
}
