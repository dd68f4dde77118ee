import { useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useImageUri } from "../../hooks/useImageUri";
import { useAppSelector } from "../../hooks/useStore";
import { selectTokens } from "../../store/capture/captureSlice";
import { useWindowLayout } from "../../theme";
import type { Capture } from "../../types";
import { Stage } from "../capture/Stage";
import { StageLayout } from "../capture/StageLayout";
import { Screen } from "../ui";
import { ChooseLayoutSheet } from "./ChooseLayoutSheet";
import { ImageDeletedNotice } from "./ImageDeletedNotice";
import { REVIEW_PANEL_WIDTH, ReviewFooter } from "./ReviewFooter";
import type { ReviewNavigation } from "./reviewNavigation";
import { haveSameOutlines } from "./reviewRows";
import type { TokenOutline } from "./reviewRows";
import { TokenImage } from "./TokenImage";
import { TokenPanel } from "./TokenPanel";
import { TokenSaveStatus } from "./TokenSaveStatus";
import { useCorrectedImage } from "./useCorrectedImage";
import { useTokenSelection } from "./useTokenSelection";

/** The shortcut bar of a hardware keyboard is lower than this, and leaves enough room. */
const MIN_SOFTWARE_KEYBOARD_HEIGHT = 120;

interface ReviewWorkspaceProps {
  header: ReactNode;
  capture: Capture;
  navigation: ReviewNavigation;
}

/** The image and the token list. While the keyboard is up, the list takes the room it needs. */
export function ReviewWorkspace({ header, capture, navigation }: ReviewWorkspaceProps) {
  const { t } = useTranslation();
  const { isCompact, isShort } = useWindowLayout();
  const tokens: TokenOutline[] = useAppSelector(selectTokens, haveSameOutlines);
  const selection = useTokenSelection();
  const { image, isMissing } = useCorrectedImage(capture);
  const originalPhoto = useImageUri(capture.originalPath);
  const [isLayoutSheetOpen, setIsLayoutSheetOpen] = useState(false);
  const isTyping = useKeyboardState(
    ({ isVisible, height }) => isVisible && height >= MIN_SOFTWARE_KEYBOARD_HEIGHT,
  );
  const areBarsHidden = isTyping && isShort;

  const stage = (
    <Stage>
      {(stageSize) => (
        <>
          {isMissing && <ImageDeletedNotice />}
          {image && (
            <TokenImage
              image={image}
              stageSize={stageSize}
              tokens={tokens}
              selectedId={selection.selectedId}
              onSelect={selection.selectToken}
            />
          )}
        </>
      )}
    </Stage>
  );

  const footer = (
    <ReviewFooter
      canRecorrect={originalPhoto.status !== "missing"}
      primaryLabel={t(navigation.returnToBoard ? "review.backToBoard" : "review.layout.title")}
      onRecorrect={navigation.openCorrection}
      onNextToCheck={selection.selectNextToCheck}
      onPrimary={navigation.returnToBoard ?? (() => setIsLayoutSheetOpen(true))}
    />
  );

  return (
    <Screen header={!areBarsHidden && header} footer={!areBarsHidden && footer}>
      <TokenSaveStatus />
      <StageLayout
        stage={stage}
        panel={
          <TokenPanel
            tokens={tokens}
            image={image}
            selection={selection}
            isHeaderHidden={isTyping}
          />
        }
        panelWidth={REVIEW_PANEL_WIDTH}
        stackedPanelStyle={isCompact ? styles.compactPanel : styles.stackedPanel}
        isStageHidden={isTyping && isCompact}
      />
      {isLayoutSheetOpen && (
        <ChooseLayoutSheet
          capture={capture}
          onCreated={navigation.openNewBoard}
          onClose={() => setIsLayoutSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ stackedPanel: { flex: 1 }, compactPanel: { flex: 1.6 } });
