import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CameraNotice } from "../src/components/capture/CameraNotice";
import { FlowHeader } from "../src/components/capture/FlowHeader";
import { PhotoImportStatus } from "../src/components/capture/PhotoImportStatus";
import { Stage } from "../src/components/capture/Stage";
import { useCameraAccess } from "../src/components/capture/useCameraAccess";
import { Viewfinder } from "../src/components/capture/Viewfinder";
import { Screen } from "../src/components/ui";
import { usePhotoImport } from "../src/hooks/usePhotoImport";
import { spacing, useWindowLayout } from "../src/theme";
import type { ScreenProps } from "./routes";

export function CaptureScreen({ navigation }: ScreenProps<"Capture">) {
  const insets = useSafeAreaInsets();
  const { isShort, gutter } = useWindowLayout();
  const isFocused = useIsFocused();
  const camera = useCameraAccess();
  const photoImport = usePhotoImport((captureId) =>
    navigation.navigate("Correction", { captureId }),
  );
  const padding = isShort ? spacing.sm : gutter;

  return (
    <Screen
      header={
        <FlowHeader
          step="capture"
          onBack={() => navigation.goBack()}
          onClose={() => navigation.popToTop()}
        />
      }
    >
      <View style={[styles.fill, { padding, paddingBottom: Math.max(padding, insets.bottom) }]}>
        {camera.status === "granted" && (
          <Stage>
            {(stageSize) =>
              isFocused && (
                <Viewfinder
                  stageSize={stageSize}
                  onPhoto={photoImport.importPhotoFile}
                  onChoosePhoto={photoImport.choosePhoto}
                  onStartFailure={camera.reportFailure}
                />
              )
            }
          </Stage>
        )}
        {camera.status !== "granted" && camera.status !== "checking" && (
          <CameraNotice
            status={camera.status}
            onRequestPermission={camera.requestPermission}
            onRetry={camera.clearFailure}
            onChoosePhoto={photoImport.choosePhoto}
          />
        )}
      </View>
      <PhotoImportStatus photoImport={photoImport} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
