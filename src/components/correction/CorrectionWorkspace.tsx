import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getDefaultCorrection } from "../../pipeline/importPhoto";
import type { Capture } from "../../types";
import { Stage } from "../capture/Stage";
import { StageLayout } from "../capture/StageLayout";
import { WriteFailureBanner } from "../capture/WriteFailureBanner";
import { ConfirmDialog, Screen } from "../ui";
import { CornerEditor } from "./CornerEditor";
import { CORRECTION_PANEL_WIDTH, CorrectionFooter } from "./CorrectionFooter";
import { CorrectionPanel } from "./CorrectionPanel";
import { useCorrectionDraft } from "./useCorrectionDraft";
import { useCorrectionPreview } from "./useCorrectionPreview";
import { useCorrectionSave } from "./useCorrectionSave";

interface CorrectionWorkspaceProps {
  header: ReactNode;
  capture: Capture;
  photoPath: string;
  photoUri: string;
  hasBoard: boolean;
  onSaved: () => void;
}

export function CorrectionWorkspace({
  header,
  capture,
  photoPath,
  photoUri,
  hasBoard,
  onSaved,
}: CorrectionWorkspaceProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const draft = useCorrectionDraft(capture);
  const save = useCorrectionSave(capture, draft, onSaved);
  const { cornerValidity } = draft;
  // Under Review, the preview would compete with recognition for the image processor.
  const { previewImage, isSurfaceLight } = useCorrectionPreview(
    capture,
    photoPath,
    isFocused && cornerValidity === "valid" ? draft.correction : null,
  );

  async function resetCorrection() {
    // The default of `removeShadows` needs a look at the pixels, so it follows the other values.
    const isLight = draft.correction.removeShadows;
    draft.update(getDefaultCorrection({ corners: capture.detectedCorners, isLight }));
    draft.update({ removeShadows: (await isSurfaceLight()) ?? isLight });
  }

  const stage = (
    <Stage>
      {(stageSize) => (
        <CornerEditor photoUri={photoUri} photoSize={capture} stageSize={stageSize} draft={draft} />
      )}
    </Stage>
  );

  return (
    <Screen
      header={header}
      footer={
        <CorrectionFooter
          hint={t(save.hasTokens ? "correction.recorrectHint" : "correction.hint")}
          isContinueDisabled={cornerValidity !== "valid"}
          isSaving={save.isSaving}
          onReset={resetCorrection}
          onContinue={save.requestSave}
        />
      }
    >
      {save.failure !== null && <WriteFailureBanner failure={save.failure} isAboveContent />}
      <StageLayout
        stage={stage}
        panel={<CorrectionPanel draft={draft} previewImage={previewImage} />}
        panelWidth={CORRECTION_PANEL_WIDTH}
        stackedPanelStyle={styles.stackedPanel}
      />
      {save.isWarningOpen && (
        <ConfirmDialog
          isDestructive
          title={t("correction.recorrectWarning.title")}
          message={t(`correction.recorrectWarning.${hasBoard ? "boardMessage" : "message"}`)}
          confirmLabel={t("correction.recorrectWarning.confirm")}
          onConfirm={save.confirmSave}
          onCancel={save.closeWarning}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ stackedPanel: { maxHeight: "50%" } });
