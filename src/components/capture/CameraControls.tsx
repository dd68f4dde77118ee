import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, radii, sizes, spacing } from "../../theme";
import { Icon, MAX_BAR_FONT_SCALE, Text, Touchable } from "../ui";
import type { IconName, TouchableProps } from "../ui";

/** The width of the controls beside the preview, or their height under it. */
export const CAMERA_CONTROLS_SIZE = 128;
const SHUTTER_SIZE = 76;

interface CameraControlsProps {
  isVertical: boolean;
  isTorchOn: boolean;
  isShutterDisabled: boolean;
  onTorchChange: (isOn: boolean) => void;
  onShutter: () => void;
  onChoosePhoto: () => void;
}

export function CameraControls({
  isVertical,
  isTorchOn,
  isShutterDisabled,
  onTorchChange,
  onShutter,
  onChoosePhoto,
}: CameraControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.controls, isVertical ? styles.column : styles.row]}>
      <SideControl icon="photo-library" label={t("common.choosePhoto")} onPress={onChoosePhoto} />
      <Touchable
        aria-label={t("capture.camera.takePhoto")}
        disabled={isShutterDisabled}
        onPress={onShutter}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <SideControl
        role="switch"
        aria-checked={isTorchOn}
        icon={isTorchOn ? "flashlight-on" : "flashlight-off"}
        label={t("capture.camera.torch")}
        isActive={isTorchOn}
        onPress={() => onTorchChange(!isTorchOn)}
      />
    </View>
  );
}

interface SideControlProps extends TouchableProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
}

function SideControl({ icon, label, isActive = false, ...touchableProps }: SideControlProps) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={styles.sideControl} {...touchableProps}>
      <View style={[styles.iconCircle, isActive && styles.activeIconCircle]}>
        <Icon name={icon} color={isActive ? "stage" : "onStage"} />
      </View>
      <Text
        variant="small"
        color="onStage"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: { position: "absolute", alignItems: "center", justifyContent: "space-evenly" },
  column: {
    top: 0,
    right: 0,
    bottom: 0,
    width: CAMERA_CONTROLS_SIZE,
    flexDirection: "column-reverse",
  },
  row: { right: 0, bottom: 0, left: 0, height: CAMERA_CONTROLS_SIZE, flexDirection: "row" },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.onStage,
    borderRadius: radii.pill,
  },
  shutter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onStage },
  sideControl: { width: 120, flexShrink: 1, alignItems: "center", gap: spacing.xs },
  iconCircle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.stageControl,
  },
  activeIconCircle: { backgroundColor: colors.onStage },
}));
