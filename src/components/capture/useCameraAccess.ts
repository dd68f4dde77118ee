import { useCameraPermissions } from "expo-camera";
import { useState } from "react";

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
    status: hasFailed ? "unavailable" : (permission?.status ?? "checking"),
    requestPermission: () => void requestPermission().catch(reportFailure),
    reportFailure,
    clearFailure: () => setHasFailed(false),
  };
}
