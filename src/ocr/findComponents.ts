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

/** Returns the runs of pixels whose value is above their column's threshold, in row order. */
export function findRuns({ data, width, height }: GrayMap, thresholds: Int16Array): Run[] {
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    for (let x = 0; x < width; x++) {
      if (row[x] <= thresholds[x]) continue;
      const left = x;
      while (x < width && row[x] > thresholds[x]) x++;
      runs.push({ y, left, right: x });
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
  const parents = new Int32Array(runs.length);
  let firstAbove = 0;
  for (let index = 0; index < runs.length; index++) {
    const { y, left, right } = runs[index];
    parents[index] = index;
    while (runs[firstAbove].y < y - 1) firstAbove++;
    while (runs[firstAbove].y < y && runs[firstAbove].right < left) firstAbove++;
    for (let above = firstAbove; runs[above].y < y && runs[above].left <= right; above++) {
      parents[findRoot(parents, index)] = findRoot(parents, above);
    }
  }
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
