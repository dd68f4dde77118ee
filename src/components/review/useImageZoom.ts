import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { durationsMs } from "../../theme";
import type { Point } from "../../types";
import type { Rect } from "../capture/stageGeometry";
import {
  clampZoom,
  getRevealingZoom,
  getUnzoomedPoint,
  resizeZoom,
  scaleZoom,
} from "./zoomGeometry";
import type { Zoom, ZoomBounds } from "./zoomGeometry";

const MAX_TAP_DISTANCE = 10;
const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const TIMING = { duration: durationsMs.medium };

/** Pinch and pan on the UI thread. `onTap` receives an unzoomed stage point and the scale. */
export function useImageZoom(bounds: ZoomBounds, onTap: (point: Point, scale: number) => void) {
  /** Each change starts from `zoom`, the end of any running animation, never from a frame of it. */
  const zoom = useSharedValue(INITIAL_ZOOM);
  const displayedZoom = useSharedValue(INITIAL_ZOOM);
  /** The scale after the last gesture, which is all that React needs to know. */
  const [settledScale, setSettledScale] = useState(1);
  const { width, height } = bounds.stageSize;
  const previousBoundsRef = useRef(bounds);

  const setZoom = useCallback(
    (nextZoom: Zoom) => {
      "worklet";
      zoom.set(nextZoom);
      displayedZoom.set(nextZoom);
    },
    [zoom, displayedZoom],
  );

  const animateZoom = useCallback(
    (nextZoom: Zoom) => {
      zoom.set(nextZoom);
      displayedZoom.set(withTiming({ ...nextZoom }, TIMING));
    },
    [zoom, displayedZoom],
  );

  useEffect(() => {
    setZoom(resizeZoom(zoom.get(), previousBoundsRef.current, bounds));
    previousBoundsRef.current = bounds;
  }, [zoom, setZoom, bounds]);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        setZoom(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, bounds));
      })
      .onEnd(() => scheduleOnRN(setSettledScale, zoom.get().scale));
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = zoom.get();
        setZoom(clampZoom({ scale, x: x + changeX, y: y + changeY }, bounds));
      });
    const tap = Gesture.Tap()
      .withTestId("image-tap")
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => {
        scheduleOnRN(onTap, getUnzoomedPoint({ x, y }, zoom.get()), zoom.get().scale);
      });
    return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
  }, [zoom, setZoom, bounds, onTap]);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = displayedZoom.get();
    // A view scales about its centre, and `Zoom` about its top left corner.
    return {
      transform: [
        { translateX: x + ((scale - 1) * width) / 2 },
        { translateY: y + ((scale - 1) * height) / 2 },
        { scale },
      ],
    };
  });

  const revealRect = useCallback(
    (rect: Rect) => {
      const currentZoom = zoom.get();
      const nextZoom = getRevealingZoom(currentZoom, rect, bounds);
      if (nextZoom !== currentZoom) {
        animateZoom(nextZoom);
      }
    },
    [zoom, animateZoom, bounds],
  );

  /** Zooms about the centre of the stage, and keeps the unzoomed `focusRect` in view. */
  function zoomBy(factor: number, focusRect: Rect | null) {
    const focus = { x: width / 2, y: height / 2 };
    const scaledZoom = scaleZoom(zoom.get(), factor, focus, bounds);
    const nextZoom = focusRect ? getRevealingZoom(scaledZoom, focusRect, bounds) : scaledZoom;
    animateZoom(nextZoom);
    setSettledScale(nextZoom.scale);
  }

  return { gesture, zoomStyle, settledScale, revealRect, zoomBy };
}
