import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { BoardStatus } from "../../hooks/useOpenBoard";
import { spacing, useWindowLayout } from "../../theme";
import { Button, Card, EmptyState, Header, Screen, Skeleton } from "../ui";

const SKELETON_ROW_WIDTHS = ["46%", "62%", "38%", "54%", "43%"] as const;

interface BoardPlaceholderProps {
  status: Exclude<BoardStatus, "open">;
  onBack: () => void;
  onRetry: () => void;
}

/** The editor screen while it has no board to show. */
export function BoardPlaceholder({ status, onBack, onRetry }: BoardPlaceholderProps) {
  const { t } = useTranslation();

  return (
    <Screen header={<Header onBack={onBack} />}>
      {status === "loading" && <BoardSkeleton />}
      {status === "notFound" && (
        <EmptyState
          icon="search-off"
          title={t("board.notFound.title")}
          message={t("board.notFound.message")}
        >
          <Button label={t("board.notFound.action")} onPress={onBack} />
        </EmptyState>
      )}
      {status === "failed" && (
        <EmptyState
          icon="error-outline"
          tone="danger"
          title={t("board.openFailed.title")}
          message={t("board.openFailed.message")}
        >
          <Button label={t("common.retry")} icon="refresh" onPress={onRetry} />
        </EmptyState>
      )}
    </Screen>
  );
}

function BoardSkeleton() {
  const { t } = useTranslation();
  const { gutter } = useWindowLayout();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={{ padding: gutter }}
    >
      <Skeleton style={styles.title} />
      <Skeleton style={styles.summary} />
      <Card>
        {SKELETON_ROW_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton style={styles.checkbox} />
            <Skeleton style={[styles.text, { width }]} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { width: 240, height: 32, marginBottom: spacing.sm },
  summary: { width: 180, height: 16, marginBottom: spacing.xl },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.xl },
  checkbox: { width: 22, height: 22 },
  text: { height: 18 },
});
