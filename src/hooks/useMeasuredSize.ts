import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "../types";

/** Returns a view's size, which is null before its first layout, and its `onLayout` handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden view measures zero. Keeping its last size keeps its content mounted.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }, []);
  return [size, handleLayout];
}
