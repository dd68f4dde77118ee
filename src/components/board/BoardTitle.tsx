import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { collapseWhitespace, getExcessLength } from "../../board/textLength";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { editBoard, selectTitle, titleValidated } from "../../store/board";
import { sizes, useWindowLayout } from "../../theme";
import type { TextVariant } from "../../theme";
import { MAX_LENGTHS } from "../../types";
import { MAX_BAR_FONT_SCALE, Text, Touchable } from "../ui";
import { InlineTextInput } from "./InlineTextInput";
import { useDraftText } from "./useDraftText";

export function BoardTitle() {
  const { t } = useTranslation();
  const { isCompact, isShort } = useWindowLayout();
  const title = useAppSelector(selectTitle);
  const [isEditing, setIsEditing] = useState(false);
  const variant = isCompact || isShort ? "heading" : "title";

  if (isEditing) {
    return <TitleInput title={title} variant={variant} onDone={() => setIsEditing(false)} />;
  }
  return (
    <Touchable
      accessibilityHint={t("board.title.hint")}
      onPress={() => setIsEditing(true)}
      style={styles.title}
    >
      <Text
        variant={variant}
        numberOfLines={isShort ? 1 : 2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </Text>
    </Touchable>
  );
}

interface TitleInputProps {
  title: string;
  variant: TextVariant;
  onDone: () => void;
}

/** Stores each valid keystroke. An over-long title stays in the field until it is shortened. */
function TitleInput({ title, variant, onDone }: TitleInputProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [initialTitle] = useState(title);
  const { text, setDraft } = useDraftText(title);
  const isTooLong = getExcessLength(collapseWhitespace(text), MAX_LENGTHS.title) > 0;

  useEffect(() => {
    dispatch(titleValidated({ isTooLong }));
  }, [dispatch, isTooLong]);

  function handleChangeText(typedText: string) {
    const typedTitle = collapseWhitespace(typedText) || initialTitle;
    const nextTitle = getExcessLength(typedTitle, MAX_LENGTHS.title) > 0 ? title : typedTitle;
    setDraft(typedText, nextTitle);
    dispatch(editBoard({ type: "typeTitle", title: nextTitle }));
  }

  function finishEditing() {
    if (!isTooLong) {
      onDone();
    }
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.inputFrame}
      contentContainerStyle={styles.title}
    >
      <InlineTextInput
        label={t("board.title.label")}
        value={text}
        placeholder={initialTitle}
        variant={variant}
        caretPosition="end"
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        errorMessage={
          isTooLong ? t("board.title.tooLong", { maxLength: MAX_LENGTHS.title }) : undefined
        }
        onChangeText={handleChangeText}
        onSubmitEditing={finishEditing}
        onBlur={finishEditing}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: sizes.touchTarget, justifyContent: "center" },
  inputFrame: { flexGrow: 0, maxHeight: 200 },
});
