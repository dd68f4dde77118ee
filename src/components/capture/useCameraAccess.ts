import { useCameraPermissions } from "expo-camera";
import type { PermissionResponse } from "expo-camera";
import { useState } from "react";
import { Platform } from "react-native";

import { useAppStateChange } from "../../hooks/useAppStateChange";
import type { PermissionStatus } from "../../types";

export type CameraStatus = PermissionStatus | "checking" | "unavailable";

interface CameraAccess {
  status: CameraStatus;
  requestPermission: () => void;
  /** Call when the camera does not start. */
  reportFailure: () => void;
  clearFailure: () => void;
}

function getPermissionStatus(permission: PermissionResponse | null): CameraStatus {
  if (permission === null) {
    return "checking";
  }
  // After one refusal or an expired one-time grant, Android says denied but still shows its prompt.
  const canPrompt = Platform.OS === "android" && !permission.granted && permission.canAskAgain;
  return canPrompt ? "undetermined" : permission.status;
}

export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, readPermission] = useCameraPermissions();
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = () => setHasFailed(true);

  // The user may have changed the permission in system settings, or closed another camera app.
  useAppStateChange((isActive) => {
    if (isActive) {
      setHasFailed(false);
      readPermission().catch(reportFailure);
    }
  });

  return {
    status: hasFailed ? "unavailable" : getPermissionStatus(permission),
    requestPermission: () => void requestPermission().catch(reportFailure),
    reportFailure,
    clearFailure: () => setHasFailed(false),
  };
}
