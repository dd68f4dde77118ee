import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Notice } from "../../notices";
import { spacing } from "../../theme";
import { Icon, ListRow, Text } from "../ui";

export function NoticeRow({ notice }: { notice: Notice }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <ListRow
        label={notice.name}
        description={notice.license}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? "expand-less" : "expand-more"} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        // One view a paragraph: iOS draws nothing for a text view that is taller than a texture.
        <View style={styles.paragraphs}>
          {notice.text.split("\n\n").map((paragraph, index) => (
            <Text key={index} variant="caption" color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
