/**
 * Orders lines from top to bottom, except that rows which share a vertical gutter are read column
 * by column. A title above the columns therefore comes first.
 */
import { getCenterX, getCenterY, uniteBounds, type Bounds } from "./bounds";
import { getQuantile } from "./statistics";
import { getRegionOffset, isLevel, type TextRegion } from "./textRegion";

interface Block<Line> extends Bounds {
  line: Line;
}

/** Splits `blocks` at each position along one axis that none of them covers. */
function splitAtGaps<Item extends Bounds>(blocks: Item[], axis: "x" | "y"): Item[][] {
  const [start, end] = axis === "x" ? (["left", "right"] as const) : (["top", "bottom"] as const);
  const groups: Item[][] = [];
  let reach = -Infinity;
  for (const block of [...blocks].sort((first, second) => first[start] - second[start])) {
    if (block[start] >= reach) groups.push([]);
    groups[groups.length - 1].push(block);
    reach = Math.max(reach, block[end]);
  }
  return groups;
}

function getColumns(blocks: Bounds[]): Bounds[] {
  return splitAtGaps(blocks, "x").map(uniteBounds);
}

/** A section is one row, or consecutive rows that a gutter runs through from the first one on. */
function splitSections<Item extends Bounds>(blocks: Item[]): Item[][] {
  const sections: Item[][] = [];
  let columns: Bounds[] = [];
  for (const row of splitAtGaps(blocks, "y")) {
    const extendedColumns = getColumns([...columns, ...row]);
    if (columns.length > 1 && extendedColumns.length > 1) {
      sections[sections.length - 1].push(...row);
      columns = extendedColumns;
    } else {
      sections.push(row);
      columns = getColumns(row);
    }
  }
  return sections;
}

function sortBlocks<Item extends Bounds>(blocks: Item[]): Item[] {
  return splitSections(blocks).flatMap((section) => {
    const columns = splitAtGaps(section, "x");
    return columns.length > 1
      ? columns.flatMap(sortBlocks)
      : section.sort((a, b) => getCenterY(a) - getCenterY(b) || getCenterX(a) - getCenterX(b));
  });
}

export function sortByReadingOrder<Line extends { region: TextRegion }>(lines: Line[]): Line[] {
  const angles = lines
    .map(({ region }) => region)
    .filter(isLevel)
    .map(({ angle }) => angle);
  const page = { center: { x: 0, y: 0 }, angle: getQuantile(angles, 0.5), width: 0, height: 0 };
  const blocks = lines.map((line): Block<Line> => {
    const { center, width, height } = line.region;
    const { x, y } = getRegionOffset(page, center);
    // Half the height keeps closely spaced lines in separate rows.
    return {
      line,
      left: x - width / 2,
      right: x + width / 2,
      top: y - height / 4,
      bottom: y + height / 4,
    };
  });
  return sortBlocks(blocks).map(({ line }) => line);
}
