/** With these set, the Expo CLI makes no outside connection and leaves tsconfig.json alone. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};
