import { render } from "@testing-library/react-native";

import { AppNavigator } from "../../app/AppNavigator";
import { AppProviders } from "../../app/AppProviders";
import { createAppStore } from "../../src/store/createAppStore";
import { createFakeServices } from "../fakes/createFakeServices";

export function renderWithProviders(
  element,
  { services = createFakeServices(), store = createAppStore(services) } = {},
) {
  render(
    <AppProviders services={services} store={store}>
      {element}
    </AppProviders>,
  );
  return { services, store };
}

/** Renders the navigator with the named screen on top of History. */
export function renderScreen(name, params, options) {
  const routes = name === "History" ? [{ name }] : [{ name: "History" }, { name, params }];
  return renderWithProviders(<AppNavigator initialState={{ routes }} />, options);
}
