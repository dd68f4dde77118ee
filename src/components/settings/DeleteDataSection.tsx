import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "../../hooks/useStore";
import { deleteAllImages, deleteEverything } from "../../store/settings/deleteData";
import { Divider, ListRow, useToast } from "../ui";
import { SettingsSection } from "./SettingsSection";
import { TypedDeletionDialog } from "./TypedDeletionDialog";

const DELETIONS = {
  deleteImages: { icon: "hide-image", createThunk: deleteAllImages },
  deleteEverything: { icon: "delete-forever", createThunk: deleteEverything },
} as const;

type DeletionName = keyof typeof DELETIONS;

/** `onDataChange` is also called after a failure, which may have deleted part of the data. */
export function DeleteDataSection({ onDataChange }: { onDataChange: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [openName, setOpenName] = useState<DeletionName | null>(null);

  const renderRow = (name: DeletionName) => (
    <ListRow
      label={t(`settings.${name}.label`)}
      description={t(`settings.${name}.description`)}
      aria-label={t(`settings.${name}.label`)}
      accessibilityHint={t(`settings.${name}.description`)}
      icon={DELETIONS[name].icon}
      isDestructive
      onPress={() => setOpenName(name)}
    />
  );

  return (
    <SettingsSection title={t("settings.data.title")}>
      {renderRow("deleteImages")}
      <Divider />
      {renderRow("deleteEverything")}
      {openName && (
        <TypedDeletionDialog
          title={t(`settings.${openName}.title`)}
          message={t(`settings.${openName}.message`)}
          confirmLabel={t(`settings.${openName}.confirm`)}
          onDelete={() => dispatch(DELETIONS[openName].createThunk()).finally(onDataChange)}
          onClose={() => setOpenName(null)}
          onDeleted={() => showToast({ message: t(`settings.${openName}.done`), tone: "success" })}
        />
      )}
    </SettingsSection>
  );
}
