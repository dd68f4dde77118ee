import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import type { WriteOutcome } from "../../hooks/useReminderWriter";
import { useAppSelector } from "../../hooks/useStore";
import { selectItem, selectSaveError } from "../../store/board";
import { spacing, useWindowLayout } from "../../theme";
import { Banner, Button, EmptyState, EmptyStateContent } from "../ui";
import { StatusRow } from "./ReminderRows";

interface ReminderOutcomeProps {
  outcome: WriteOutcome;
  onClose: () => void;
}

export function ReminderOutcome({ outcome, onClose }: ReminderOutcomeProps) {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const saveError = useAppSelector(selectSaveError);
  const { addedCount, failedItemIds, unsentItemIds, list } = outcome;
  const missingIds = [...failedItemIds, ...unsentItemIds];
  const title =
    addedCount > 0 ? t("reminders.added", { count: addedCount }) : t("reminders.noneAdded");

  const saveBanner = saveError && (
    <Banner
      title={saveError === "storageFull" ? t("common.storageFull") : t("reminders.notSaved.title")}
      message={t("reminders.notSaved.message")}
    />
  );

  if (missingIds.length === 0) {
    return (
      <>
        <EmptyState
          icon="check"
          tone="success"
          title={title}
          message={t("reminders.addedTo", { list: list.name })}
        >
          <Button label={t("common.done")} onPress={onClose} style={styles.doneButton} />
        </EmptyState>
        {saveBanner}
      </>
    );
  }

  const summary = {
    icon: "error-outline",
    tone: "warning",
    title,
    message: t("reminders.notAdded", { count: missingIds.length, list: list.name }),
  } as const;

  return (
    <FlatList
      tabIndex={0}
      data={missingIds}
      keyExtractor={(itemId) => itemId}
      windowSize={5}
      renderItem={({ item: itemId, index }) => (
        <MissingItemRow itemId={itemId} hasFailed={index < failedItemIds.length} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {isShort ? (
            // The full-size summary would push the items out of view.
            <Banner {...summary} />
          ) : (
            <EmptyStateContent {...summary} />
          )}
          {saveBanner}
        </View>
      }
    />
  );
}

function MissingItemRow({ itemId, hasFailed }: { itemId: string; hasFailed: boolean }) {
  const { t } = useTranslation();
  const text = useAppSelector((state) => selectItem(state, itemId)?.text ?? "");

  return hasFailed ? (
    <StatusRow text={text} note={t("reminders.itemFailed")} icon="error-outline" color="danger" />
  ) : (
    <StatusRow text={text} note={t("reminders.itemUnsent")} icon="schedule" color="textMuted" />
  );
}

const styles = StyleSheet.create({
  doneButton: { minWidth: 160 },
  header: { gap: spacing.sm, marginBottom: spacing.md },
});
