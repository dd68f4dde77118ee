import { addDays } from "date-fns";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatDateOnly } from "../../../board/dueDate";
import { useAppDispatch } from "../../../hooks/useStore";
import { editBoard } from "../../../store/board";
import { spacing } from "../../../theme";
import type { DateOnly } from "../../../types";
import { Button, Sheet } from "../../ui";
import { useEditorActions } from "../editorContext";
import { Calendar } from "./Calendar";
import type { ItemSheetProps } from "./itemSheetProps";

export function DueDateSheet({ item }: ItemSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { closeSheet } = useEditorActions();

  function setDueDate(dueDate: DateOnly | null) {
    closeSheet();
    dispatch(editBoard({ type: "updateItem", itemId: item.id, changes: { dueDate } }));
  }

  const setDaysFromToday = (dayCount: number) =>
    setDueDate(formatDateOnly(addDays(new Date(), dayCount)));

  return (
    <Sheet
      title={t("board.dueDate.title")}
      onClose={closeSheet}
      maxWidth={420}
      footer={
        <>
          <Button
            label={t("board.dueDate.today")}
            variant="secondary"
            onPress={() => setDaysFromToday(0)}
            style={styles.button}
          />
          <Button
            label={t("board.dueDate.tomorrow")}
            variant="secondary"
            onPress={() => setDaysFromToday(1)}
            style={styles.button}
          />
          <Button
            label={t("board.clear")}
            variant="dangerSoft"
            disabled={item.dueDate === null}
            onPress={() => setDueDate(null)}
            style={styles.button}
          />
        </>
      }
    >
      <Calendar date={item.dueDate} onSelect={setDueDate} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.md } });
