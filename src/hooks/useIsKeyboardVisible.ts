import { useKeyboardState } from "react-native-keyboard-controller";

/** Focus does not imply a keyboard: Android's back action hides it and leaves the field focused. */
export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible);
}
