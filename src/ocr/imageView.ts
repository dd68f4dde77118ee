import { FULL_FRAME, mapCorners, rotateCorners, scaleCorners } from "../imaging/quadrilateral";
import type { ImageHandle, ImageProcessor, Pixels, Point, Rotation, Size } from "../types";
import { getRegionCorners, type TextRegion } from "./textRegion";

/** An image as it looks after a rotation. No rotated copy is made. */
export interface ImageView extends Size {
  readPixels(region: TextRegion, outputSize: Size): Promise<Pixels>;
}

export function createImageView(
  imageProcessor: ImageProcessor,
  image: ImageHandle,
  rotation: Rotation,
): ImageView {
  const isSideways = rotation % 180 !== 0;
  const width = isSideways ? image.height : image.width;
  const height = isSideways ? image.width : image.height;
  const [origin, topRight, , bottomLeft] = rotateCorners(scaleCorners(FULL_FRAME, image), rotation);

  function getSourcePoint({ x, y }: Point): Point {
    return {
      x:
        origin.x + ((topRight.x - origin.x) * x) / width + ((bottomLeft.x - origin.x) * y) / height,
      y:
        origin.y + ((topRight.y - origin.y) * x) / width + ((bottomLeft.y - origin.y) * y) / height,
    };
  }

  return {
    width,
    height,
    async readPixels(region, outputSize) {
      const corners = mapCorners(getRegionCorners(region), getSourcePoint);
      const [pixels] = await imageProcessor.readRegions(image, [{ corners, outputSize }]);
      return pixels;
    },
  };
}
