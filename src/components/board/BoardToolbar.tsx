import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useServices } from "../../hooks/useServices";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { editRedone, editUndone, selectCanRedo, selectCanUndo } from "../../store/board";
import { createStylesHook, spacing, useWindowLayout } from "../../theme";
import { Button, Header, IconButton } from "../ui";
import { useEditorActions } from "./editorContext";
import { SaveStatus } from "./SaveStatus";

/** From this window width, at the default text size, both labelled buttons fit. */
const MIN_LABELLED_WIDTH = 760;

export function BoardToolbar({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isCompact } = useWindowLayout();
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);

  return (
    <Header
      onBack={onBack}
      actions={
        <>
          <IconButton
            icon="undo"
            label={t("common.undo")}
            variant="headerPlain"
            disabled={!canUndo}
            onPress={() => dispatch(editUndone())}
          />
          <IconButton
            icon="redo"
            label={t("board.toolbar.redo")}
            variant="headerPlain"
            disabled={!canRedo}
            onPress={() => dispatch(editRedone())}
          />
          {isCompact ? <CompactActions /> : <RegularActions />}
        </>
      }
    >
      <SaveStatus />
    </Header>
  );
}

function CompactActions() {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();

  return (
    <>
      <IconButton
        icon="more-vert"
        label={t("board.toolbar.more")}
        variant="headerPlain"
        onPress={() => openSheet({ type: "boardMenu" })}
      />
      <IconButton
        icon="ios-share"
        label={t("board.toolbar.export")}
        variant="headerPrimary"
        onPress={() => openSheet({ type: "export" })}
      />
    </>
  );
}

function RegularActions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { reminderStore } = useServices();
  const { openSheet } = useEditorActions();
  const { width, fontScale } = useWindowDimensions();
  const RemindersButton = width / fontScale >= MIN_LABELLED_WIDTH ? Button : IconButton;

  return (
    <>
      <View style={styles.separator} />
      <IconButton
        icon="delete-outline"
        label={t("board.toolbar.delete")}
        variant="headerPlain"
        onPress={() => openSheet({ type: "deleteBoard" })}
      />
      {reminderStore && (
        <RemindersButton
          icon="notifications-none"
          label={t("board.toolbar.reminders")}
          variant="headerSecondary"
          onPress={() => openSheet({ type: "reminders" })}
        />
      )}
      <Button
        icon="ios-share"
        label={t("board.toolbar.export")}
        variant="headerPrimary"
        onPress={() => openSheet({ type: "export" })}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  separator: {
    width: 1,
    height: 28,
    marginHorizontal: spacing.sm,
    backgroundColor: colors.onHeader,
    opacity: 0.3,
  },
}));
