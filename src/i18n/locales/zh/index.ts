import board from "./board.json";
import capture from "./capture.json";
import common from "./common.json";
import correction from "./correction.json";
import exportStrings from "./export.json";
import history from "./history.json";
import reminders from "./reminders.json";
import review from "./review.json";
import settings from "./settings.json";
import source from "./source.json";
import startup from "./startup.json";

export const zh = {
  board,
  capture,
  common,
  correction,
  export: exportStrings,
  history,
  reminders,
  review,
  settings,
  source,
  startup,
};
