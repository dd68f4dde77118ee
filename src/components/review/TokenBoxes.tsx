import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { overlayColors } from "../../theme";
import type { Rect } from "../capture/stageGeometry";
import type { TokenOutline } from "./reviewRows";
import { createBoxPaths } from "./tokenBoxGeometry";
import type { BoxKind } from "./tokenBoxGeometry";

/** Each kind has its own line pattern, so that colour is not the only signal. */
const BOX_STYLES: { kind: BoxKind; width: number; dashes?: number[]; fillOpacity: number }[] = [
  { kind: "excluded", width: 1, fillOpacity: 0.12 },
  { kind: "high", width: 1.25, fillOpacity: 0.08 },
  { kind: "medium", width: 2, dashes: [6, 3], fillOpacity: 0.14 },
  { kind: "low", width: 2.5, dashes: [2.5, 2], fillOpacity: 0.16 },
];

interface TokenBoxesProps {
  tokens: TokenOutline[];
  imageRect: Rect;
  /** Thins the lines, which the zoom enlarges with the image. */
  lineScale: number;
}

/** The canvas keeps the stage's size: Android cannot allocate a bitmap for a zoomed one. */
export const TokenBoxes = memo(function TokenBoxes({
  tokens,
  imageRect,
  lineScale,
}: TokenBoxesProps) {
  const paths = useMemo(() => createBoxPaths(tokens, imageRect), [tokens, imageRect]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        {BOX_STYLES.filter(({ kind }) => paths[kind] !== "").map(
          ({ kind, width, dashes, fillOpacity }) => (
            <Path
              key={kind}
              testID={`token-boxes-${kind}`}
              d={paths[kind]}
              fill={overlayColors[kind]}
              fillOpacity={fillOpacity}
              stroke={overlayColors[kind]}
              strokeWidth={width * lineScale}
              strokeDasharray={dashes?.map((length) => length * lineScale)}
              strokeLinejoin="round"
            />
          ),
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ overlay: { pointerEvents: "none" } });
