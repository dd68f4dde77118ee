import { fireEvent, screen, within } from "@testing-library/react-native";
import { useState } from "react";
import { Dimensions, Modal, TextInput } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Button, ConfirmDialog, MenuSheet, Sheet, SheetTextField, Text, useToast } from "..";
import { renderWithProviders } from "../../../../test/support/renderWithProviders";

function MenuThenDialog() {
  const [openSheet, setOpenSheet] = useState("menu");
  const close = () => setOpenSheet(null);
  const actions = [{ label: "Remove", icon: "delete", onPress: () => setOpenSheet("dialog") }];
  return (
    <>
      {openSheet === "menu" && <MenuSheet title="Actions" actions={actions} onClose={close} />}
      {openSheet === "dialog" && (
        <ConfirmDialog
          title="Remove it?"
          message=""
          confirmLabel="Yes"
          onConfirm={close}
          onCancel={close}
        />
      )}
    </>
  );
}

function SheetWithToast() {
  const showToast = useToast();
  return (
    <Sheet title="Export" onClose={jest.fn()}>
      <Button label="Copy" onPress={() => showToast({ message: "Copied" })} />
    </Sheet>
  );
}

function renderSheet(props) {
  renderWithProviders(
    <Sheet title="Sheet" {...props}>
      <Text>Content</Text>
    </Sheet>,
  );
}

it("keeps the same native modal when a menu action opens a dialog", () => {
  renderWithProviders(<MenuThenDialog />);
  const modal = screen.UNSAFE_getByType(Modal).instance;

  fireEvent.press(screen.getByRole("button", { name: "Remove" }));

  expect(screen.getByText("Remove it?")).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(modal);
});

it("draws a toast inside the modal while a sheet is open", () => {
  renderWithProviders(<SheetWithToast />);

  fireEvent.press(screen.getByRole("button", { name: "Copy" }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Copied")).toBeOnTheScreen();
});

it("closes on the system back action", () => {
  const onClose = jest.fn();
  renderSheet({ onClose });

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("ignores the system back action when it is not dismissible", () => {
  const onClose = jest.fn();
  renderSheet({ onClose, isDismissible: false });

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(onClose).not.toHaveBeenCalled();
});

it("focuses its field only after the native modal is shown", () => {
  const focus = TextInput.prototype.focus.mockClear();
  renderWithProviders(
    <Sheet title="Owner" onClose={jest.fn()}>
      <SheetTextField label="Name" />
    </Sheet>,
  );
  expect(focus).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), "show");

  expect(focus).toHaveBeenCalledTimes(1);
});

describe("with the keyboard open", () => {
  const getKeyboardState = useKeyboardState.getMockImplementation();
  const initialWindow = Dimensions.get("window");

  function renderInWindow(size) {
    Dimensions.set({ window: { ...initialWindow, ...size } });
    useKeyboardState.mockImplementation((select) => select({ isVisible: true }));
    renderSheet({ footer: <Button label="Save" /> });
  }

  afterEach(() => {
    screen.unmount();
    useKeyboardState.mockImplementation(getKeyboardState);
    Dimensions.set({ window: initialWindow });
  });

  it("leaves only its content on a phone in landscape", () => {
    renderInWindow({ width: 844, height: 390 });

    expect(screen.getByText("Content")).toBeOnTheScreen();
    expect(screen.queryAllByRole("button")).toEqual([]);
  });

  it("keeps its buttons on a tablet", () => {
    renderInWindow({ width: 1180, height: 820 });

    expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
  });
});
