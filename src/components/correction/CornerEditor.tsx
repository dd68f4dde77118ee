import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { radii, spacing } from "../../theme";
import type { Size } from "../../types";
import { getFittedRect, getRectStyle } from "../capture/stageGeometry";
import { moveCorner, replaceCorner } from "./cornerGeometry";
import { CornerHandle } from "./CornerHandle";
import { CornerOutline } from "./CornerOutline";
import { Magnifier } from "./Magnifier";
import { NudgeControls } from "./NudgeControls";
import { ACTION_NUDGE_FRACTION, BUTTON_NUDGE_FRACTION, NUDGES } from "./nudges";
import type { NudgeDirection } from "./nudges";
import type { CorrectionDraft } from "./useCorrectionDraft";

interface CornerEditorProps {
  photoUri: string;
  photoSize: Size;
  stageSize: Size;
  draft: CorrectionDraft;
}

/** The photo with its outline, four handles and magnifier. */
export function CornerEditor({ photoUri, photoSize, stageSize, draft }: CornerEditorProps) {
  const { t } = useTranslation();
  const { liveCorners } = draft;
  const { corners } = draft.correction;
  const isInvalid = draft.cornerValidity !== "valid";
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const draggedIndex = useSharedValue<number | null>(null);
  const { width, height } = photoSize;
  // The margin keeps a handle at the photo's own corner inside the stage.
  const imageRect = useMemo(
    () => getFittedRect({ width, height }, stageSize, spacing.xl),
    [width, height, stageSize],
  );

  function nudgeCorner(index: number, direction: NudgeDirection, fraction: number) {
    const { x, y } = NUDGES[direction].vector;
    const offset = { x: x * fraction * imageRect.width, y: y * fraction * imageRect.height };
    const movedCorner = moveCorner(corners[index], offset, imageRect);
    draft.update({ corners: replaceCorner(corners, index, movedCorner) });
  }

  return (
    <>
      <Image
        accessible
        aria-label={t("correction.photo")}
        source={{ uri: photoUri }}
        style={[styles.photo, getRectStyle(imageRect)]}
      />
      <CornerOutline imageRect={imageRect} liveCorners={liveCorners} isInvalid={isInvalid} />
      {corners.map((corner, index) => (
        <CornerHandle
          key={index}
          index={index}
          corner={corner}
          imageRect={imageRect}
          liveCorners={liveCorners}
          draggedIndex={draggedIndex}
          isSelected={index === selectedIndex}
          isInvalid={isInvalid}
          onDrag={draft.recordDraggedCorners}
          onSelect={() => setSelectedIndex(index)}
          onNudge={(direction) => nudgeCorner(index, direction, ACTION_NUDGE_FRACTION)}
        />
      ))}
      <Magnifier
        photoUri={photoUri}
        photoSize={photoSize}
        imageRect={imageRect}
        stageSize={stageSize}
        liveCorners={liveCorners}
        draggedIndex={draggedIndex}
        selectedIndex={selectedIndex}
      />
      {selectedIndex !== null && (
        <NudgeControls
          edge={corners[selectedIndex].y < 0.5 ? "bottom" : "top"}
          onNudge={(direction) => nudgeCorner(selectedIndex, direction, BUTTON_NUDGE_FRACTION)}
          onDone={() => setSelectedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: radii.sm } });
