import { Text as NativeText } from "react-native";

import { findSearchMatch } from "../../storage/findSearchMatch";
import { createStylesHook } from "../../theme";
import { Text } from "../ui";
import type { TextProps } from "../ui";

interface HighlightedTextProps extends Omit<TextProps, "children"> {
  text: string;
  searchText: string;
  /** Keeps a match in a long text visible by dropping code points before it beyond this count. */
  maxLeadingLength?: number;
}

function truncateStart(text: string, maxLength: number): string {
  const codePoints = [...text];
  if (codePoints.length <= maxLength) {
    return text;
  }
  const partialWord = /^[a-z]*\s/i;
  return `…${codePoints.slice(-maxLength).join("").replace(partialWord, "")}`;
}

export function HighlightedText({
  text,
  searchText,
  maxLeadingLength = Infinity,
  ...textProps
}: HighlightedTextProps) {
  const styles = useStyles();
  const parts = findSearchMatch(text, searchText);

  if (parts === null) {
    return <Text {...textProps}>{text}</Text>;
  }
  return (
    <Text {...textProps}>
      {truncateStart(parts.before, maxLeadingLength)}
      <NativeText style={styles.match}>{parts.match}</NativeText>
      {parts.after}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  match: { color: colors.text, backgroundColor: colors.warningSoft },
}));
