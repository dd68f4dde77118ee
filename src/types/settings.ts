export type ExportFormat = "markdown" | "text";

export interface Settings {
  defaultExport: ExportFormat;
  lastReminderListId: string | null;
}

export const DEFAULT_SETTINGS: Settings = { defaultExport: "markdown", lastReminderListId: null };
