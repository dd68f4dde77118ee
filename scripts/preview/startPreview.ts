/** Serves the browser preview with fast refresh. Extra arguments go to `expo start`. */
import { PREVIEW_DIRECTORY, runExpo } from "./runExpo";

runExpo(PREVIEW_DIRECTORY, ["start", "--web", "--localhost", ...process.argv.slice(2)]);
