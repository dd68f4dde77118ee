// Converts photos to boards as the app does, and writes one JSON result a photo. See docs/imaging.md.

import { runConversion } from "./convert/runConversion";

runConversion(process.argv.slice(2), console.error).then((exitStatus) => {
  process.exitCode = exitStatus;
});
