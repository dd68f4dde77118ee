import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DeletionDialog } from "../DeletionDialog";
import type { DeletionDialogProps } from "../DeletionDialog";
import { TextField } from "../ui";

/** The same word in every language. */
const CONFIRMATION_WORD = "DELETE";

/** Chinese keyboards can produce full-width letters, and word suggestions append a space. */
function isConfirmationWord(text: string): boolean {
  return text.normalize("NFKC").trim() === CONFIRMATION_WORD;
}

export function TypedDeletionDialog(props: Omit<DeletionDialogProps, "children">) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState("");

  return (
    <DeletionDialog {...props} isConfirmDisabled={!isConfirmationWord(typedText)}>
      {/* Uncontrolled: sheet content renders one pass late, which would break composition. */}
      <TextField
        label={t("settings.data.typeToConfirm", { word: CONFIRMATION_WORD })}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </DeletionDialog>
  );
}
