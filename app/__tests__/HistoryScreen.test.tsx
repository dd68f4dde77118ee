import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices } from "../../test/fakes/createFakeServices";
import { buildCapture } from "../../test/support/buildRecords";
import { renderWithProviders } from "../../test/support/renderWithProviders";
import { storeBoard, storeCapture } from "../../test/support/storeBoard";
import { HistoryScreen } from "../HistoryScreen";

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

let services;
let navigation;

/** The other screens are blank, so that these tests depend on History alone. */
function renderHistory() {
  renderWithProviders(
    <NavigationContainer ref={(container) => void (navigation = container)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="History" component={HistoryScreen} />
        {["Capture", "Correction", "Review", "Board"].map((name) => (
          <Stack.Screen key={name} name={name} component={BlankScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    { services },
  );
}

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

async function searchFor(text) {
  await screen.findByText("Launch");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Search boards"), text));
}

beforeEach(() => {
  services = createFakeServices();
});

describe("without boards", () => {
  it("opens Capture from the empty state", async () => {
    renderHistory();
    await pressButton("Capture");

    expect(navigation.getCurrentRoute().name).toBe("Capture");
  });

  it("imports a chosen photo and opens Correction", async () => {
    renderHistory();
    await pressButton("Choose Photo");

    const [capture] = await services.repository.listUnfinishedCaptures();
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: "Correction",
      params: { captureId: capture.id },
    });
  });

  it("shows a skeleton, not the empty state, while loading", async () => {
    services.repository.listBoards = () => new Promise(() => {});
    renderHistory();

    expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
    expect(screen.queryByText("No boards yet")).toBeNull();
  });

  it("shows a board that was created while another screen had focus", async () => {
    renderHistory();
    await pressButton("Capture");
    await storeBoard(services, "Launch");
    await act(async () => navigation.goBack());

    expect(await screen.findByText("Launch")).toBeOnTheScreen();
  });
});

describe("with a board", () => {
  beforeEach(async () => {
    await storeBoard(services, "Launch", {
      updatedAt: new Date(2020, 11, 18, 12).toISOString(),
      items: [{ text: "Book the venue", owner: "Lin", checked: true }, "Order paper"],
    });
  });

  it("opens it from a row that names its layout, item count, date and progress", async () => {
    renderHistory();
    await pressButton("Launch, Checklist, 2 items, Dec 18, 2020, 1 of 2 done");

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: "Board",
      params: { boardId: "Launch" },
    });
  });

  it("loads its thumbnail and no other image", async () => {
    const getImageUri = jest.spyOn(services.imageStore, "getImageUri");
    renderHistory();
    await screen.findByText("Launch");

    expect(getImageUri.mock.calls).toEqual([["Launch-capture-thumbnail.jpg"]]);
  });

  it("shows the item whose owner matches the search", async () => {
    renderHistory();
    await searchFor("lin");

    expect(screen.getByText("Book the venue @Lin")).toBeOnTheScreen();
  });

  it("returns from the no-match state to all boards", async () => {
    renderHistory();
    await searchFor("budget");
    await pressButton("Show All Boards");

    expect(await screen.findByText("Launch")).toBeOnTheScreen();
  });

  it("keeps it when the deletion is cancelled", async () => {
    renderHistory();
    await pressButton("Delete Launch");
    await pressButton("Cancel");

    expect(await services.repository.countBoards()).toBe(1);
  });

  it("deletes it after confirmation", async () => {
    renderHistory();
    await pressButton("Delete Launch");
    await pressButton("Delete");

    expect(await screen.findByText("No boards yet")).toBeOnTheScreen();
    expect(await services.repository.countBoards()).toBe(0);
  });

  it("says so when the deletion fails", async () => {
    jest.spyOn(services.repository, "deleteBoard").mockRejectedValue(new Error("I/O error"));
    renderHistory();
    await pressButton("Delete Launch");
    await pressButton("Delete");

    expect(screen.getByText("Couldn’t finish deleting")).toBeOnTheScreen();
  });

  it("loads it on Retry after a failed load", async () => {
    jest.spyOn(services.repository, "listBoards").mockRejectedValueOnce(new Error("I/O error"));
    renderHistory();
    await pressButton("Retry");

    expect(await screen.findByText("Launch")).toBeOnTheScreen();
  });
});

it.each([
  ["pending", "Correction"],
  ["running", "Correction"],
  ["done", "Review"],
  ["failed", "Review"],
])("resumes a %s capture in %s", async (ocrStatus, expectedName) => {
  await storeCapture(services, buildCapture("capture", { ocrStatus }));
  renderHistory();
  await pressButton("Resume");

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: expectedName,
    params: { captureId: "capture" },
  });
});
