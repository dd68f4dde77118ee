import { NavigationContainer, createNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { BoardScreen } from "../../app/BoardScreen";
import { createFakeServices } from "../fakes/createFakeServices";
import { buildCapture, buildDocument } from "./buildRecords";
import { renderWithProviders } from "./renderWithProviders";

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;
const INITIAL_STATE = {
  routes: [{ name: "History" }, { name: "Board", params: { boardId: "Plan" } }],
};

export const navigation = createNavigationContainerRef();

/** The other screens are blank, so that a test depends on the editor alone. */
export async function renderEditor(services = createFakeServices()) {
  renderWithProviders(
    <NavigationContainer initialState={INITIAL_STATE} ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="History" component={BlankScreen} />
        <Stack.Screen name="Board" component={BoardScreen} />
        <Stack.Screen name="Review" component={BlankScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { services },
  );
  await act(async () => undefined);
}

/** Stores the board "Plan" with the `buildDocument` options, opens it and returns the services. */
export async function openBoard(options = {}, services = createFakeServices()) {
  await services.repository.createCapture(buildCapture("capture"));
  await services.repository.createBoard(
    buildDocument("Plan", { captureId: "capture", items: ["Book room", "Send notes"], ...options }),
  );
  await renderEditor(services);
  return services;
}

export function pressControl(name, role = "button") {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

export function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function editItem(currentText, text) {
  await pressControl(currentText);
  await typeText("Item text", text);
}

export function goBack() {
  return act(async () => navigation.goBack());
}

export function getRouteName() {
  return navigation.getCurrentRoute().name;
}
