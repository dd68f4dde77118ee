import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputKeyPressEvent } from "react-native";

import { getExcessLength } from "../../../board/textLength";
import { useAppStateChange } from "../../../hooks/useAppStateChange";
import { useAppDispatch, useAppStore } from "../../../hooks/useStore";
import {
  deleteItemBackward,
  editBoard,
  selectItem,
  splitItemAt,
  storeLongText,
} from "../../../store/board";
import type { TextVariant } from "../../../theme";
import { MAX_LENGTHS } from "../../../types";
import type { Item } from "../../../types";
import { useToast } from "../../ui";
import { useEditorActions } from "../editorContext";
import type { CaretPosition } from "../editorContext";
import { InlineTextInput } from "../InlineTextInput";
import { useDraftText } from "../useDraftText";

const maxLength = MAX_LENGTHS.itemText;

/** Android keyboards can report a Backspace after its text change. Within this time, it is one press. */
const LATE_KEY_PRESS_MS = 150;

interface ItemTextInputProps {
  item: Item;
  variant: TextVariant;
  caretPosition: CaretPosition;
}

/** Stores each keystroke within the length limit. Longer text is split when editing ends. */
export function ItemTextInput({ item, variant, caretPosition }: ItemTextInputProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const { startEditing, stopEditing } = useEditorActions();
  const { text, setDraft, clearDraft } = useDraftText(item.text);
  const caretOffsetRef = useRef(caretPosition === "start" ? 0 : item.text.length);
  const lastChangeTimeRef = useRef(0);
  const itemId = item.id;
  const isTooLong = getExcessLength(text, maxLength) > 0;
  const isBlank = text === "" && item.owner === "" && item.dueDate === null;

  function handleChangeText(typedText: string) {
    lastChangeTimeRef.current = Date.now();
    if (getExcessLength(typedText, maxLength) > 0) {
      setDraft(typedText, item.text);
    } else {
      clearDraft();
      dispatch(editBoard({ type: "typeItemText", itemId, text: typedText }));
    }
  }

  function commitLongText() {
    if (isTooLong && selectItem(store.getState(), itemId) !== undefined) {
      clearDraft();
      dispatch(storeLongText(itemId, text));
      showToast({ message: t("board.item.continued", { maxLength }) });
    }
  }

  function handleReturn() {
    if (isBlank) {
      dispatch(editBoard({ type: "deleteItem", itemId }));
    } else if (isTooLong) {
      stopEditing(itemId);
    } else {
      startEditing(dispatch(splitItemAt(itemId, caretOffsetRef.current)), "start");
    }
  }

  function handleKeyPress(event: TextInputKeyPressEvent) {
    const isNewPress = Date.now() - lastChangeTimeRef.current > LATE_KEY_PRESS_MS;
    if (event.nativeEvent.key === "Backspace" && isBlank && isNewPress) {
      // Focus moves during this key event, which must not also delete from the previous item.
      event.preventDefault();
      const previousItemId = dispatch(deleteItemBackward(itemId));
      if (previousItemId !== null) {
        startEditing(previousItemId);
      }
    }
  }

  // The field also unmounts without a blur: on leaving, and when the list recycles its cell.
  const handleUnmount = useEffectEvent(() => {
    commitLongText();
    stopEditing(itemId);
  });
  useEffect(() => () => handleUnmount(), []);
  useAppStateChange(commitLongText);

  return (
    <InlineTextInput
      label={t("board.item.text")}
      value={text}
      placeholder={t("board.item.placeholder")}
      variant={variant}
      caretPosition={caretPosition}
      returnKeyType="next"
      errorMessage={isTooLong ? t("board.item.tooLong", { maxLength }) : undefined}
      onChangeText={handleChangeText}
      onSelectionChange={({ nativeEvent }) => {
        caretOffsetRef.current = nativeEvent.selection.end;
      }}
      onKeyPress={handleKeyPress}
      onSubmitEditing={handleReturn}
      onBlur={() => stopEditing(itemId)}
    />
  );
}
