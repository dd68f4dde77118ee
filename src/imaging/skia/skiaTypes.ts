// Importing Skia's enums as values would install its native module, which Node and the web worker
// lack. The annotations make the compiler check each number against the enum.

import type {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  TileMode,
} from "@shopify/react-native-skia";

export type SkiaApi = Pick<
  typeof Skia,
  "Color" | "ColorFilter" | "Data" | "Image" | "Matrix" | "Paint" | "Shader" | "Surface"
>;

export const ALPHA_OPAQUE: AlphaType.Opaque = 1;
export const ALPHA_PREMULTIPLIED: AlphaType.Premul = 2;
export const BLEND_SOURCE: BlendMode.Src = 1;
export const BLEND_COLOR_DODGE: BlendMode.ColorDodge = 18;
export const COLOR_RGBA_8888: ColorType.RGBA_8888 = 4;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const FORMAT_JPEG: ImageFormat.JPEG = 3;
export const MIPMAP_NEAREST: MipmapMode.Nearest = 1;
export const TILE_CLAMP: TileMode.Clamp = 0;
