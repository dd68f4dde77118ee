import { CameraView } from "expo-camera";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useExclusiveTask } from "../../hooks/useExclusiveTask";
import { createStylesHook, radii, spacing } from "../../theme";
import type { PhotoFile, Size } from "../../types";
import { MAX_BAR_FONT_SCALE, Text, useToast } from "../ui";
import { CAMERA_CONTROLS_SIZE, CameraControls } from "./CameraControls";
import { getFittedRect, getRectStyle } from "./stageGeometry";

/** iOS reports neither readiness nor an error on a device without a usable camera. */
const START_TIMEOUT_MS = 10_000;

/** Photos are 4:3, so a preview of that shape shows exactly what the shutter records. */
const LANDSCAPE_PHOTO_SHAPE = { width: 4, height: 3 };
const PORTRAIT_PHOTO_SHAPE = { width: 3, height: 4 };

interface ViewfinderProps {
  stageSize: Size;
  onPhoto: (photo: PhotoFile) => Promise<void>;
  onChoosePhoto: () => void;
  onStartFailure: () => void;
}

/** The live preview and its controls. The camera and the torch are on only while it is mounted. */
export function Viewfinder({ stageSize, onPhoto, onChoosePhoto, onStartFailure }: ViewfinderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const windowSize = useWindowDimensions();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { runTask, isRunning } = useExclusiveTask();
  const handleTimeout = useEffectEvent(onStartFailure);

  useEffect(() => {
    if (!isReady) {
      const timer = setTimeout(() => handleTimeout(), START_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isReady]);

  async function takePhoto() {
    const photo = await cameraRef.current?.takePictureAsync().catch(() => undefined);
    if (photo) {
      await onPhoto({ uri: photo.uri, width: photo.width, height: photo.height });
    } else {
      showToast({ message: t("capture.camera.shutterFailed"), tone: "error" });
    }
  }

  const isLandscape = windowSize.width > windowSize.height;
  const previewArea = isLandscape
    ? { width: stageSize.width - CAMERA_CONTROLS_SIZE, height: stageSize.height }
    : { width: stageSize.width, height: stageSize.height - CAMERA_CONTROLS_SIZE };
  const photoShape = isLandscape ? LANDSCAPE_PHOTO_SHAPE : PORTRAIT_PHOTO_SHAPE;
  const previewRect = getFittedRect(photoShape, previewArea, spacing.md);

  return (
    <>
      <View style={[styles.preview, getRectStyle(previewRect)]}>
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setIsReady(true)}
          onMountError={onStartFailure}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.hint}>
          <Text variant="small" color="onStage" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t("capture.camera.hint")}
          </Text>
        </View>
      </View>
      <CameraControls
        isVertical={isLandscape}
        isTorchOn={isTorchOn}
        isShutterDisabled={!isReady || isRunning}
        onTorchChange={setIsTorchOn}
        onShutter={() => runTask(takePhoto)}
        onChoosePhoto={onChoosePhoto}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: { alignItems: "center", borderRadius: radii.sm, overflow: "hidden" },
  hint: {
    margin: spacing.md,
    paddingVertical: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.stage,
  },
}));
