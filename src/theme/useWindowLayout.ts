import { useWindowDimensions } from "react-native";

import { spacing } from "./tokens";

const MIN_REGULAR_WIDTH = 600;
const MIN_WIDE_WIDTH = 900;
const MIN_REGULAR_HEIGHT = 500;

export interface WindowLayout {
  /** A phone or a split view: rows wrap and secondary actions move to a menu. */
  isCompact: boolean;
  /** An image and its panel fit side by side. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** The margin between content and the window edge. */
  gutter: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isCompact = width < MIN_REGULAR_WIDTH;
  return {
    isCompact,
    isWide: width >= MIN_WIDE_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    gutter: isCompact ? spacing.lg : spacing.xl,
  };
}
