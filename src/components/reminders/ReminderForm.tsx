import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import type { ReminderSelection } from "../../hooks/useReminderSelection";
import { spacing } from "../../theme";
import type { Item, ReminderList } from "../../types";
import { Button, Text } from "../ui";
import { ReminderListPicker } from "./ReminderListPicker";
import { SelectableRow, StatusRow } from "./ReminderRows";

interface ReminderFormProps {
  lists: ReminderList[];
  selection: ReminderSelection;
  isDisabled: boolean;
}

export function ReminderForm({ lists, selection, isDisabled }: ReminderFormProps) {
  const { t } = useTranslation();
  const { newItems, skippedItems, selectedIds } = selection;
  const isAllSelected = selectedIds.length === newItems.length;

  function toggleAllItems() {
    const itemIds = newItems.map(({ id }) => id);
    selection.setItemsSelected(itemIds, !isAllSelected);
  }

  function renderItem({ item }: { item: Item }) {
    return item.reminderId === null ? (
      <SelectableRow
        item={item}
        isSelected={selection.isItemSelected(item.id)}
        isDisabled={isDisabled}
        onChange={(isSelected) => selection.setItemsSelected([item.id], isSelected)}
      />
    ) : (
      <StatusRow
        text={item.text}
        note={t("reminders.alreadyAdded")}
        icon="notifications-active"
        color="textMuted"
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <Text variant="overline" color="textMuted">
        {t("reminders.list")}
      </Text>
      <ReminderListPicker
        lists={lists}
        selectedId={selection.getList(lists).id}
        isDisabled={isDisabled}
        onSelect={selection.selectList}
      />
      <View style={styles.countRow}>
        <Text variant="overline" color="textMuted" style={styles.count}>
          {t("reminders.selected", { selected: selectedIds.length, total: newItems.length })}
        </Text>
        <Button
          label={isAllSelected ? t("reminders.deselectAll") : t("reminders.selectAll")}
          variant="plain"
          disabled={isDisabled}
          onPress={toggleAllItems}
          style={styles.selectAllButton}
        />
      </View>
    </View>
  );

  const skippedNote = (
    <Text variant="caption" color="textMuted">
      {t("reminders.skipped", { count: skippedItems.length })}
    </Text>
  );

  return (
    <FlatList
      data={[...newItems, ...skippedItems]}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={skippedItems.length > 0 ? skippedNote : null}
      initialNumToRender={16}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  countRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  count: { flex: 1 },
  selectAllButton: { maxWidth: "60%", paddingHorizontal: 0 },
});
