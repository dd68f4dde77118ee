import { Linking } from "react-native";

import { systemSettings } from "../systemSettings";

it("opens the app's page in the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();

  await systemSettings.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
