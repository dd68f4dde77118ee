import { useTranslation } from "react-i18next";

import { useReminderAccess } from "../../hooks/useReminderAccess";
import { useReminderSelection } from "../../hooks/useReminderSelection";
import { useReminderWriter } from "../../hooks/useReminderWriter";
import { Button, EmptyState, Sheet } from "../ui";
import { ReminderAccessNotice } from "./ReminderAccessNotice";
import { ReminderFooter } from "./ReminderFooter";
import { ReminderForm } from "./ReminderForm";
import { ReminderOutcome } from "./ReminderOutcome";

export function RemindersSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { access, reloadAccess, requestAccess } = useReminderAccess();
  const { progress, outcome, startWriting, stopWriting } = useReminderWriter();
  const selection = useReminderSelection();
  const isWriting = progress !== null;

  function renderState() {
    if (outcome !== null) {
      const retryIds = [...outcome.failedItemIds, ...outcome.unsentItemIds];
      return {
        body: <ReminderOutcome outcome={outcome} onClose={onClose} />,
        footer: retryIds.length > 0 && (
          <ReminderFooter
            actionLabel={t("common.retry")}
            closeLabel={t("common.done")}
            progress={progress}
            onAction={() => startWriting(outcome.list, retryIds)}
            onStop={stopWriting}
            onClose={onClose}
          />
        ),
      };
    }

    const { newItems, skippedItems, selectedIds } = selection;
    if (newItems.length === 0) {
      const count = skippedItems.length;
      const message = count > 0 ? t("reminders.skipped", { count }) : t("reminders.empty.message");
      return {
        body: (
          <EmptyState icon="task-alt" title={t("reminders.empty.title")} message={message}>
            <Button label={t("common.done")} onPress={onClose} />
          </EmptyState>
        ),
      };
    }

    if (access.status !== "ready") {
      return {
        body: (
          <ReminderAccessNotice
            status={access.status}
            onRequestAccess={requestAccess}
            onReload={reloadAccess}
          />
        ),
      };
    }

    return {
      body: <ReminderForm lists={access.lists} selection={selection} isDisabled={isWriting} />,
      footer: (
        <ReminderFooter
          actionLabel={t("reminders.confirm")}
          closeLabel={t("common.cancel")}
          isActionDisabled={selectedIds.length === 0}
          progress={progress}
          onAction={() => {
            selection.freezeItems();
            void startWriting(selection.getList(access.lists), selectedIds);
          }}
          onStop={stopWriting}
          onClose={onClose}
        />
      ),
    };
  }

  const { body, footer } = renderState();

  return (
    <Sheet
      title={t("reminders.title")}
      maxWidth={600}
      isScrollable={false}
      isDismissible={!isWriting}
      footer={footer}
      onClose={onClose}
    >
      {body}
    </Sheet>
  );
}
