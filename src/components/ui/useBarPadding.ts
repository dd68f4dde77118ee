import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWindowLayout } from "../../theme";

/** Returns the side padding of a full-width bar: the gutter plus the safe area. */
export function useBarPadding() {
  const insets = useSafeAreaInsets();
  const { gutter } = useWindowLayout();
  return { paddingLeft: insets.left + gutter, paddingRight: insets.right + gutter };
}
