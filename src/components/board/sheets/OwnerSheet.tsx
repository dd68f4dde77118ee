import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { normalizeOwner, suggestOwners } from "../../../board/owners";
import { useAppDispatch } from "../../../hooks/useStore";
import { editBoard } from "../../../store/board";
import { sizes, spacing } from "../../../theme";
import { MAX_LENGTHS } from "../../../types";
import { Button, Text, Touchable } from "../../ui";
import { useEditorActions } from "../editorContext";
import { OwnerChip } from "../OwnerChip";
import type { ItemSheetProps } from "./itemSheetProps";
import { NameSheet } from "./NameSheet";

const MAX_SUGGESTION_COUNT = 12;

export function OwnerSheet({ document, item }: ItemSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { closeSheet } = useEditorActions();

  function setOwner(name: string) {
    closeSheet();
    dispatch(
      editBoard({ type: "updateItem", itemId: item.id, changes: { owner: normalizeOwner(name) } }),
    );
  }

  function renderSuggestions(typedName: string) {
    const owners = suggestOwners(document.items, normalizeOwner(typedName))
      .filter((owner) => owner !== item.owner)
      .slice(0, MAX_SUGGESTION_COUNT);
    if (owners.length === 0) {
      return null;
    }
    return (
      <View>
        <Text variant="overline" color="textMuted">
          {t("board.owner.suggestions")}
        </Text>
        <View style={styles.suggestions}>
          {owners.map((owner) => (
            <Touchable
              key={owner}
              aria-label={owner}
              onPress={() => setOwner(owner)}
              style={styles.suggestion}
            >
              <OwnerChip owner={owner} />
            </Touchable>
          ))}
        </View>
      </View>
    );
  }

  return (
    <NameSheet
      title={t("board.owner.title")}
      fieldLabel={t("board.owner.name")}
      submitLabel={t("board.save")}
      initialName={item.owner}
      maxLength={MAX_LENGTHS.owner}
      onSubmit={setOwner}
      onClose={closeSheet}
      secondaryAction={
        item.owner !== "" && (
          <Button label={t("board.clear")} variant="secondary" onPress={() => setOwner("")} />
        )
      }
      renderSuggestions={renderSuggestions}
    />
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  suggestion: { maxWidth: "100%", minHeight: sizes.touchTarget, justifyContent: "center" },
});
