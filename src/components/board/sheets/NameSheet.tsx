import { useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { collapseWhitespace, getExcessLength } from "../../../board/textLength";
import { Button, ConfirmDialog, Sheet, SheetTextField } from "../../ui";

interface NameSheetProps {
  title: string;
  fieldLabel: string;
  submitLabel: string;
  initialName: string;
  maxLength: number;
  onSubmit: (name: string) => void;
  onClose: () => void;
  /** Shown before the submit button. */
  secondaryAction?: ReactNode;
  /** Renders under the field. `typedName` is empty until the user types. */
  renderSuggestions?: (typedName: string) => ReactNode;
}

/** A sheet with one short text field. It checks the length on submit, and asks before discarding. */
export function NameSheet({
  title,
  fieldLabel,
  submitLabel,
  initialName,
  maxLength,
  onSubmit,
  onClose,
  secondaryAction,
  renderSuggestions,
}: NameSheetProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [defaultText, setDefaultText] = useState(initialName);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const name = collapseWhitespace(typedText ?? initialName);
  const isTooLong = getExcessLength(name, maxLength) > 0;

  function submitName() {
    if (!isTooLong) {
      onSubmit(name);
    }
  }

  function requestClose() {
    if (name === "" || name === initialName) {
      onClose();
    } else {
      setDefaultText(name);
      setIsConfirmingDiscard(true);
    }
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        isDestructive
        title={t("board.discard.title")}
        message={t("board.discard.message", { name })}
        confirmLabel={t("board.discard.confirm")}
        cancelLabel={t("board.discard.cancel")}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <>
          {secondaryAction}
          <Button label={submitLabel} disabled={isTooLong} onPress={submitName} />
        </>
      }
    >
      {/* Uncontrolled, because writing a value back would interrupt pinyin composition. */}
      <SheetTextField
        label={fieldLabel}
        defaultValue={defaultText}
        selectTextOnFocus={defaultText === initialName}
        returnKeyType="done"
        errorMessage={isTooLong ? t("board.nameTooLong", { maxLength }) : undefined}
        onChangeText={setTypedText}
        onSubmitEditing={submitName}
      />
      {renderSuggestions?.(typedText === null ? "" : name)}
    </Sheet>
  );
}
