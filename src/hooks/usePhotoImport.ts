import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { importCapture } from "../store/capture/importCapture";
import { getWriteFailure } from "../store/capture/writeFailure";
import type { WriteFailure } from "../store/capture/writeFailure";
import { loadHistory, selectHistory } from "../store/history/historySlice";
import { PhotoError } from "../types";
import type { PhotoErrorReason, PhotoFile } from "../types";
import { useExclusiveTask } from "./useExclusiveTask";
import { useServices } from "./useServices";
import { useAppDispatch, useAppStore } from "./useStore";

export type ImportFailure = PhotoErrorReason | WriteFailure | "denied";

export interface PhotoImport {
  /** Opens the system picker and imports its result. */
  choosePhoto: () => Promise<void>;
  /** Imports a file from the camera. */
  importPhotoFile: (photo: PhotoFile) => Promise<void>;
  isImporting: boolean;
  failure: ImportFailure | null;
  dismissFailure: () => void;
}

/** Saves a photo as a new capture. `onImported` is skipped when the user has left the screen. */
export function usePhotoImport(onImported: (captureId: string) => void): PhotoImport {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { photoPicker } = useServices();
  const { runTask } = useExclusiveTask();
  const [isImporting, setIsImporting] = useState(false);
  const [failure, setFailure] = useState<ImportFailure | null>(null);
  const isFocused = useIsFocused();
  const isFocusedRef = useRef(false);

  useEffect(() => {
    isFocusedRef.current = isFocused;
    return () => {
      isFocusedRef.current = false;
    };
  }, [isFocused]);

  async function importPhotoFile(photo: PhotoFile) {
    setIsImporting(true);
    try {
      const captureId = await dispatch(importCapture(photo));
      if (isFocusedRef.current) {
        onImported(captureId);
      } else {
        // History regained the focus, and loaded its rows, before this capture was saved.
        void dispatch(loadHistory(selectHistory(store.getState()).searchText));
      }
    } catch (error) {
      setFailure(getImportFailure(error));
    }
    setIsImporting(false);
  }

  async function pickAndImportPhoto() {
    try {
      const result = await photoPicker.pickPhoto();
      if (result.status === "picked") {
        await importPhotoFile(result.photo);
      } else if (result.status === "denied") {
        setFailure("denied");
      }
    } catch (error) {
      setFailure(getImportFailure(error));
    }
  }

  return {
    choosePhoto: () => runTask(pickAndImportPhoto),
    importPhotoFile,
    isImporting,
    failure,
    dismissFailure: () => setFailure(null),
  };
}

function getImportFailure(error: unknown): ImportFailure {
  return error instanceof PhotoError ? error.reason : getWriteFailure(error);
}
