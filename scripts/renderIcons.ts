/** Draws every PNG in assets/images from the path in mark.svg. */
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import initializeCanvasKit, { type Canvas, type CanvasKit } from "canvaskit-wasm";

const IMAGE_DIRECTORY = path.join(__dirname, "../assets/images");
const MARK_VIEW_BOX_SIZE = 100;
const BLUE = "#1757C2";
const WHITE = "#FFFFFF";

interface IconSpecification {
  fileName: string;
  sizePx: number;
  /** Width of the mark as a fraction of `sizePx`. */
  markScale: number;
  markColor: string;
  backgroundColor?: string;
}

const ICONS: IconSpecification[] = [
  { fileName: "logo.png", sizePx: 192, markScale: 1, markColor: BLUE },
  { fileName: "icon.png", sizePx: 1024, markScale: 0.6, markColor: WHITE, backgroundColor: BLUE },
  { fileName: "icon-dark.png", sizePx: 1024, markScale: 0.6, markColor: "#7FB0FF" },
  // Android's mask keeps only the central circle, 61% of the width.
  { fileName: "adaptive-icon.png", sizePx: 1024, markScale: 0.42, markColor: WHITE },
  { fileName: "splash.png", sizePx: 1024, markScale: 0.7, markColor: WHITE },
];

function readMarkAttribute(name: string): string {
  const svg = readFileSync(path.join(IMAGE_DIRECTORY, "mark.svg"), "utf8");
  const value = new RegExp(`\\s${name}="([^"]+)"`).exec(svg)?.[1];
  if (value === undefined) {
    throw new Error(`mark.svg has no ${name} attribute`);
  }
  return value;
}

function drawMark(canvasKit: CanvasKit, canvas: Canvas, icon: IconSpecification): void {
  const markPath = canvasKit.Path.MakeFromSVGString(readMarkAttribute("d"));
  if (markPath === null) {
    throw new Error("the d attribute of mark.svg is not a valid path");
  }
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(icon.markColor));
  paint.setStyle(canvasKit.PaintStyle.Stroke);
  paint.setStrokeWidth(Number(readMarkAttribute("stroke-width")));
  paint.setStrokeCap(canvasKit.StrokeCap.Round);
  paint.setStrokeJoin(canvasKit.StrokeJoin.Round);

  const marginPx = (icon.sizePx * (1 - icon.markScale)) / 2;
  const scale = (icon.sizePx * icon.markScale) / MARK_VIEW_BOX_SIZE;
  canvas.translate(marginPx, marginPx);
  canvas.scale(scale, scale);
  canvas.drawPath(markPath, paint);
}

function renderIcon(canvasKit: CanvasKit, icon: IconSpecification): Uint8Array {
  const surface = canvasKit.MakeSurface(icon.sizePx, icon.sizePx);
  if (surface === null) {
    throw new Error(`cannot allocate a surface of ${icon.sizePx} px for ${icon.fileName}`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.parseColorString(icon.backgroundColor ?? "#00000000"));
  drawMark(canvasKit, canvas, icon);

  const pngBytes = surface.makeImageSnapshot().encodeToBytes();
  if (pngBytes === null) {
    throw new Error(`cannot encode ${icon.fileName}`);
  }
  return pngBytes;
}

async function renderIcons(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  for (const icon of ICONS) {
    writeFileSync(path.join(IMAGE_DIRECTORY, icon.fileName), renderIcon(canvasKit, icon));
  }
}

void renderIcons();
