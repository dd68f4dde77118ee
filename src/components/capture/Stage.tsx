import type { ReactNode } from "react";
import { View } from "react-native";

import { useMeasuredSize } from "../../hooks/useMeasuredSize";
import { createStylesHook, radii } from "../../theme";
import type { Size } from "../../types";

/** The dark panel behind a photo. It fills its parent and passes its size to `children`. */
export function Stage({ children }: { children: (stageSize: Size) => ReactNode }) {
  const styles = useStyles();
  const [stageSize, handleLayout] = useMeasuredSize();

  return (
    <View testID="stage" style={styles.stage} onLayout={handleLayout}>
      {stageSize && children(stageSize)}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stage: { flex: 1, borderRadius: radii.card, backgroundColor: colors.stage, overflow: "hidden" },
}));
