import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWindowLayout } from "../theme";

/** Centres a scroll view's content in `maxWidth`, so that the margins beside it also scroll. */
export function useContentPadding(maxWidth: number) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { gutter } = useWindowLayout();
  const availableWidth = width - insets.left - insets.right;

  return {
    paddingHorizontal: Math.max(gutter, (availableWidth - maxWidth) / 2),
    paddingBottom: insets.bottom + gutter,
  };
}
