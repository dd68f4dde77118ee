import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Platform, View } from "react-native";

import { createStylesHook, radii, spacing, useWindowLayout } from "../../theme";
import { Icon, Text } from "../ui";

/** Laying out a long export as one text takes seconds, so the list draws only the visible blocks. */
const LINES_PER_BLOCK = 20;
const PREVIEW_HEIGHT = 420;

interface ExportPreviewProps {
  fileName: string;
  text: string;
}

function splitIntoBlocks(text: string): string[][] {
  const lines = text.trimEnd().split("\n");
  return Array.from({ length: Math.ceil(lines.length / LINES_PER_BLOCK) }, (_, blockIndex) =>
    lines.slice(blockIndex * LINES_PER_BLOCK, (blockIndex + 1) * LINES_PER_BLOCK),
  );
}

export function ExportPreview({ fileName, text }: ExportPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isShort } = useWindowLayout();
  const blocks = useMemo(() => splitIntoBlocks(text), [text]);

  return (
    <View style={styles.frame}>
      <View style={[styles.fileRow, isShort && styles.hidden]}>
        <Icon name="description" size={18} />
        <Text
          variant="small"
          color="textMuted"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.fileName}
        >
          {fileName}
        </Text>
      </View>
      <FlatList
        role="region"
        aria-label={t("export.preview")}
        tabIndex={0}
        data={blocks}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        windowSize={7}
        contentContainerStyle={styles.content}
        renderItem={({ item: lines }) => (
          <Text variant={isCompact ? "small" : "caption"} style={styles.text}>
            {/* A blank last line needs a character to keep its height. */}
            {lines.join("\n") + (lines.at(-1) === "" ? " " : "")}
          </Text>
        )}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    height: PREVIEW_HEIGHT,
    flexShrink: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  fileRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  hidden: { display: "none" },
  fileName: { flex: 1 },
  content: { padding: spacing.lg },
  text: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }), lineHeight: 22 },
}));
