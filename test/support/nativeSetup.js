require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Jest's transform, unlike Metro's, leaves this component's gesture callbacks as plain functions.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => (props) => props.children);

// The app renders no screen until its fonts are loaded.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

require("react-native-reanimated").setUpTests();

// Reanimated's useScrollOffset needs a view tag, which the preset's ScrollView mock does not return.
require("react-native").ScrollView.prototype.getScrollableNode.mockReturnValue(1);
