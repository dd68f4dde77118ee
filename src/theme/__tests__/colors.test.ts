import { AVATAR_COLORS, AVATAR_TEXT_COLOR, darkColors, lightColors } from "../colors";

const NEUTRAL_BACKGROUNDS = ["background", "surface", "surfaceMuted", "primarySoft"];
const TEXT_PAIRS = [
  ...["text", "textSecondary", "textMuted", "primary", "danger"].flatMap((foreground) =>
    NEUTRAL_BACKGROUNDS.map((background) => [foreground, background]),
  ),
  ["onPrimary", "primary"],
  ["onDanger", "danger"],
  ["success", "successSoft"],
  ["warning", "warningSoft"],
  ["danger", "dangerSoft"],
  ["onHeader", "header"],
  ["onHeaderMuted", "header"],
  ["onHeader", "headerControl"],
  ["onStage", "stage"],
  ["onToast", "toast"],
  ["toastAction", "toast"],
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_name, colors) => {
  it.each(TEXT_PAIRS)("meets WCAG AA for %s on %s", (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(NEUTRAL_BACKGROUNDS)("meets WCAG AA for control outlines on %s", (background) => {
    expect(getContrastRatio(colors.borderStrong, colors[background])).toBeGreaterThanOrEqual(3);
  });
});

it.each(AVATAR_COLORS)("meets WCAG AA for an initial on %s", (avatarColor) => {
  expect(getContrastRatio(AVATAR_TEXT_COLOR, avatarColor)).toBeGreaterThanOrEqual(4.5);
});
