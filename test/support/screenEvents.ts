import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

export async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

/** Jest has no layout pass, so a stage shows its content only after this event. */
export async function layOutStage(size = { width: 848, height: 648 }) {
  const stage = await screen.findByTestId("stage");
  await act(async () => fireEvent(stage, "layout", { nativeEvent: { layout: size } }));
}

/** Calls the listeners that the mocked `AppState` has recorded and that are still subscribed. */
export function changeAppState(status) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(status)));
}
