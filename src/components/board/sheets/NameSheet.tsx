import { useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { collapseWhitespace, getExcessLength } from "../../../board/textLength";
import { Button, Sheet, TextField } from "../../ui";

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

/** A sheet with one short text field, whose length limit applies on submit. */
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
  const name = collapseWhitespace(typedText ?? initialName);
  const isTooLong = getExcessLength(name, maxLength) > 0;

  function submitName() {
    if (!isTooLong) {
      onSubmit(name);
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {secondaryAction}
          <Button label={submitLabel} disabled={isTooLong} onPress={submitName} />
        </>
      }
    >
      {/* Uncontrolled, because writing a value back would interrupt pinyin composition. */}
      <TextField
        label={fieldLabel}
        defaultValue={initialName}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        errorMessage={isTooLong ? t("board.nameTooLong", { maxLength }) : undefined}
        onChangeText={setTypedText}
        onSubmitEditing={submitName}
      />
      {renderSuggestions?.(typedText === null ? "" : name)}
    </Sheet>
  );
}
