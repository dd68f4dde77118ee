import { execFileSync } from "node:child_process";

import { OFFLINE_EXPO_ENVIRONMENT } from "../expoEnvironment";

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs one of the `expo` package's programs and returns its standard output. */
export function runExpo(program: "cli" | "autolinking", args: string[], directory: string): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${program}`), ...args], {
    cwd: directory,
    encoding: "utf8",
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, CI: "1", EXPO_NO_GIT_STATUS: "1" },
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: ["ignore", "pipe", "inherit"],
  });
}
