import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { View } from "react-native";

import { createExportFile } from "../../board/exportFile";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectBoardDocument } from "../../store/board";
import { copyBoard, shareBoard } from "../../store/export/exportThunks";
import { selectSettings } from "../../store/settings/settingsSlice";
import { StorageFullError } from "../../types";
import type { ExportFormat, Point, Size } from "../../types";
import { Banner, Button, SegmentedControl, Sheet, useToast } from "../ui";
import { ExportPreview } from "./ExportPreview";

type ExportFailure = "copy" | "share" | "storageFull";

const FORMATS: ExportFormat[] = ["markdown", "text"];

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const document = useAppSelector(selectBoardDocument);
  const { defaultExport } = useAppSelector(selectSettings);
  const [format, setFormat] = useState(defaultExport);
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const [isSharing, setIsSharing] = useState(false);
  const shareButtonRef = useRef<View>(null);
  const file = useMemo(() => document && createExportFile(document, format), [document, format]);

  async function copyText() {
    setFailure(null);
    try {
      await dispatch(copyBoard(format));
      showToast({ message: t("export.copied"), tone: "success" });
    } catch {
      setFailure("copy");
    }
  }

  async function shareFile(anchor: Point & Size) {
    setFailure(null);
    setIsSharing(true);
    try {
      await dispatch(shareBoard(format, anchor));
    } catch (error) {
      setFailure(error instanceof StorageFullError ? "storageFull" : "share");
    } finally {
      setIsSharing(false);
    }
  }

  function handleSharePress() {
    shareButtonRef.current?.measureInWindow((x, y, width, height) => {
      void shareFile({ x, y, width, height });
    });
  }

  if (file === null) {
    return null;
  }

  return (
    <Sheet
      title={t("export.title")}
      maxWidth={680}
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t("export.copy")}
            icon="content-copy"
            variant="secondary"
            size="large"
            onPress={copyText}
            style={styles.button}
          />
          <Button
            ref={shareButtonRef}
            label={t("export.share")}
            icon="ios-share"
            size="large"
            isBusy={isSharing}
            onPress={handleSharePress}
            style={styles.button}
          />
        </>
      }
    >
      <SegmentedControl
        label={t("export.format")}
        options={FORMATS.map((value) => ({ value, label: t(`common.exportFormats.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <ExportPreview fileName={file.fileName} text={file.text} />
      {failure && (
        <Banner
          title={t(`export.failures.${failure}.title`)}
          message={t(`export.failures.${failure}.message`)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: 140 } });
