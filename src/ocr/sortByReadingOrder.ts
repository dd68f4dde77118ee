/**
 * Orders lines from top to bottom, except that rows which share a vertical gutter are read column
 * by column. A title above the columns therefore comes first.
 */
import { getCenterX, getCenterY, type Bounds } from "./bounds";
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

function hasGutter(blocks: Bounds[]): boolean {
  return splitAtGaps(blocks, "x").length > 1;
}

function sortBlocks<Item extends Bounds>(blocks: Item[]): Item[] {
  const sections: Item[][] = [];
  for (const row of splitAtGaps(blocks, "y")) {
    const section = sections[sections.length - 1];
    if (section && hasGutter(section) && hasGutter([...section, ...row])) section.push(...row);
    else sections.push(row);
  }
  return sections.flatMap((section) => {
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
