import { Fragment } from "react";
import Svg, { Rect } from "react-native-svg";

import { useColors } from "../../theme";
import type { BoardLayout } from "../../types";

const CHECKLIST_BAR_WIDTHS = [114, 82, 100];
const KANBAN_CARD_COUNTS = [3, 1, 2];
const NOTES_BAR_WIDTHS = [150, 130, 142, 74];

/** A sketch of a layout that fills its parent. */
export function LayoutIllustration({ layout }: { layout: BoardLayout }) {
  const colors = useColors();
  const barProps = { height: 7, rx: 3.5, fill: colors.switchTrack };
  const checkboxProps = { width: 11, height: 11, rx: 2, fill: "none", strokeWidth: 1.5 };
  const cardProps = { width: 50, height: 16, rx: 4, fill: colors.switchTrack };

  return (
    <Svg width="100%" height="100%" viewBox="0 0 194 92">
      {layout === "checklist" &&
        CHECKLIST_BAR_WIDTHS.map((width, rowIndex) => (
          <Fragment key={rowIndex}>
            <Rect x={18} y={18 + rowIndex * 22} stroke={colors.borderStrong} {...checkboxProps} />
            <Rect x={38} y={20 + rowIndex * 22} width={width} {...barProps} />
          </Fragment>
        ))}
      {layout === "kanban" &&
        KANBAN_CARD_COUNTS.flatMap((cardCount, columnIndex) =>
          Array.from({ length: cardCount }, (_, rowIndex) => (
            <Rect
              key={`${columnIndex}-${rowIndex}`}
              x={16 + columnIndex * 56}
              y={17 + rowIndex * 21}
              {...cardProps}
            />
          )),
        )}
      {layout === "notes" &&
        NOTES_BAR_WIDTHS.map((width, rowIndex) => (
          <Rect key={rowIndex} x={18} y={21 + rowIndex * 14} width={width} {...barProps} />
        ))}
    </Svg>
  );
}
