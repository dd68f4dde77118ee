import { setStringAsync } from "expo-clipboard";

import { clipboard } from "../clipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

it("copies the text unchanged", async () => {
  setStringAsync.mockResolvedValue(true);

  await clipboard.copyText("Buy 纸张\n");

  expect(setStringAsync).toHaveBeenCalledWith("Buy 纸张\n");
});

it("rejects when the clipboard refuses the text", async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(clipboard.copyText("Plan")).rejects.toThrow("refused");
});
