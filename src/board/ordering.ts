/** The distance between sort keys. It leaves room for ten insertions at one index. */
export const ORDER_STEP = 1024;

interface Ordered {
  order: number;
}

/** Spaces the sort keys of `entries` evenly. An entry whose key is unchanged keeps its identity. */
export function renumberEntries<Entry extends Ordered>(entries: Entry[]): Entry[] {
  return entries.map((entry, index) => {
    const order = index * ORDER_STEP;
    return entry.order === order ? entry : { ...entry, order };
  });
}

function getOrderBetween(previous: Ordered | undefined, next: Ordered | undefined): number | null {
  if (previous === undefined) {
    return next === undefined ? 0 : next.order - ORDER_STEP;
  }
  if (next === undefined) {
    return previous.order + ORDER_STEP;
  }
  const order = Math.floor((previous.order + next.order) / 2);
  return order > previous.order ? order : null;
}

/** Inserts `entry` at `index`. Other entries change only when no sort key is free there. */
export function insertEntry<Entry extends Ordered>(
  entries: Entry[],
  entry: Entry,
  index: number,
): Entry[] {
  const before = entries.slice(0, index);
  const after = entries.slice(index);
  const order = getOrderBetween(before.at(-1), after.at(0));
  if (order === null) {
    return renumberEntries([...before, entry, ...after]);
  }
  return [...before, { ...entry, order }, ...after];
}
