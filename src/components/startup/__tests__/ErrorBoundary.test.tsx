import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../../test/fakes/createFakeServices";
import { renderWithProviders } from "../../../../test/support/renderWithProviders";
import { storeBoard } from "../../../../test/support/storeBoard";
import { editBoard, openBoard } from "../../../store/board";
import { createAppStore } from "../../../store/createAppStore";
import { Text } from "../../ui";
import { ErrorBoundary } from "../ErrorBoundary";

let shouldThrow;

function FaultyScreen() {
  if (shouldThrow) {
    throw new Error("Injected render error");
  }
  return <Text>Content</Text>;
}

async function renderBoundary(options) {
  renderWithProviders(
    <ErrorBoundary>
      <FaultyScreen />
    </ErrorBoundary>,
    options,
  );
  await act(async () => {});
}

beforeEach(() => {
  shouldThrow = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
});

it("mounts its children again on request", async () => {
  await renderBoundary();
  shouldThrow = false;
  fireEvent.press(screen.getByRole("button", { name: "Back to Boards" }));

  expect(screen.getByText("Content")).toBeOnTheScreen();
});

it("saves a pending edit after a render error", async () => {
  const services = createFakeServices();
  const store = createAppStore(services);
  await storeBoard(services, "board");
  await store.dispatch(openBoard("board"));
  store.dispatch(editBoard({ type: "typeTitle", title: "Edited" }));

  await renderBoundary({ services, store });

  expect((await services.repository.getBoard("board")).board.title).toBe("Edited");
});
