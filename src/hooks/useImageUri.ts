import { useEffect, useState } from "react";

import { useServices } from "./useServices";

export type ImageUriState =
  { status: "loading" } | { status: "missing" } | { status: "ready"; uri: string };

const LOADING: ImageUriState = { status: "loading" };
const MISSING: ImageUriState = { status: "missing" };

/** Resolves an image store path. A null path and an unreadable file are both `missing`. */
export function useImageUri(path: string | null): ImageUriState {
  const { imageStore } = useServices();
  const [resolved, setResolved] = useState<{ path: string; state: ImageUriState } | null>(null);

  useEffect(() => {
    if (path === null) {
      return;
    }
    let isCurrent = true;
    imageStore
      .getImageUri(path)
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) {
          setResolved({ path, state: uri === null ? MISSING : { status: "ready", uri } });
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [imageStore, path]);

  if (path === null) {
    return MISSING;
  }
  // A recycled list row must not show the image of its previous path.
  return resolved?.path === path ? resolved.state : LOADING;
}
