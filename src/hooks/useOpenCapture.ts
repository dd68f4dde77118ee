import { useEffect, useState } from "react";

import { selectCapture } from "../store/capture/captureSlice";
import { openCapture } from "../store/capture/openCapture";
import type { Capture } from "../types";
import { useAppDispatch, useAppSelector } from "./useStore";

export type OpenCapture =
  { status: "loading" } | { status: "unavailable" } | { status: "ready"; capture: Capture };

/** Loads the capture into the store, and follows its changes. */
export function useOpenCapture(captureId: string): OpenCapture {
  const dispatch = useAppDispatch();
  const capture = useAppSelector(selectCapture);
  const [result, setResult] = useState<{ captureId: string; isOpen: boolean } | null>(null);

  useEffect(() => {
    dispatch(openCapture(captureId))
      .catch(() => false)
      .then((isOpen) => setResult({ captureId, isOpen }));
  }, [dispatch, captureId]);

  if (result?.captureId !== captureId) {
    return { status: "loading" };
  }
  return result.isOpen && capture?.id === captureId
    ? { status: "ready", capture }
    : { status: "unavailable" };
}
