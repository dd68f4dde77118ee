export const lightColors = {
  background: "#F6F7F9",
  surface: "#FFFFFF",
  /** Kanban columns, tracks and skeletons. */
  surfaceMuted: "#E9EDF3",
  /** Translucent, so that a chip also stands out on a highlighted row. */
  chip: "rgba(45, 80, 135, 0.11)",
  border: "#E2E8F0",
  /** Outlines of controls, at 3:1 or more against `surface`. */
  borderStrong: "#75859E",
  text: "#0F172A",
  textSecondary: "#334155",
  textMuted: "#5B6B82",
  primary: "#1757C2",
  onPrimary: "#FFFFFF",
  primarySoft: "#E7EEFA",
  /** The kanban column under a dragged card. */
  dropTarget: "#D9E5FA",
  success: "#1B7A43",
  successSoft: "#E4F5EA",
  warning: "#A14E08",
  warningSoft: "#FEF3C7",
  danger: "#B0120C",
  onDanger: "#FFFFFF",
  dangerSoft: "#FEE2E2",
  header: "#1757C2",
  onHeader: "#FFFFFF",
  onHeaderMuted: "#D3E0F6",
  headerControl: "#376ECA",
  /** The dark panel behind a photo, in both themes. */
  stage: "#151B2B",
  stageControl: "#2F384D",
  onStage: "#FFFFFF",
  toast: "#0F172A",
  onToast: "#FFFFFF",
  toastAction: "#A9C7FF",
  switchTrack: "#B6C2D3",
  controlThumb: "#FFFFFF",
  backdrop: "rgba(15, 23, 42, 0.5)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: "#0B1120",
  surface: "#171F31",
  surfaceMuted: "#232D42",
  chip: "rgba(160, 185, 235, 0.12)",
  border: "#2B364D",
  borderStrong: "#7686A1",
  text: "#F1F5F9",
  textSecondary: "#CBD5E1",
  textMuted: "#9DABC0",
  primary: "#86B2FF",
  onPrimary: "#08172F",
  primarySoft: "#1C2F52",
  dropTarget: "#213A66",
  success: "#6FD79B",
  successSoft: "#143325",
  warning: "#F8C365",
  warningSoft: "#3B2C0E",
  danger: "#FF9C96",
  onDanger: "#2E0705",
  dangerSoft: "#431B1D",
  header: "#14387A",
  onHeader: "#FFFFFF",
  onHeaderMuted: "#C3D3EF",
  headerControl: "#2E508C",
  stage: "#04070E",
  stageControl: "#232D42",
  onStage: "#FFFFFF",
  toast: "#E2E8F0",
  onToast: "#0F172A",
  toastAction: "#1757C2",
  switchTrack: "#46546E",
  controlThumb: "#FFFFFF",
  backdrop: "rgba(0, 0, 0, 0.65)",
};

/** Marks drawn over a photo, which looks the same in both themes. */
export const overlayColors = {
  accent: "#1757C2",
  outline: "#5B9BFF",
  high: "#1B9A52",
  medium: "#D97706",
  low: "#DC2626",
  excluded: "#75859E",
  handle: "#FFFFFF",
  mask: "rgba(15, 23, 42, 0.45)",
};

/** Avatar backgrounds, each at 4.5:1 or more against `AVATAR_TEXT_COLOR`. */
export const AVATAR_COLORS = [
  "#9D174D",
  "#6D28D9",
  "#0F766E",
  "#B45309",
  "#0369A1",
  "#15803D",
  "#57534E",
  "#B91C1C",
];
export const AVATAR_TEXT_COLOR = "#FFFFFF";
