import { useWindowDimensions } from "react-native";

/** The window width, at the default text size, that fits a row's text and its trailing content. */
const MIN_WIDE_ROW_WIDTH = 720;

/** Whether a row's progress or buttons go under its text: in a narrow window, or with large text. */
export function useIsRowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < MIN_WIDE_ROW_WIDTH;
}
