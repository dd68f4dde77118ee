import { selectionAsync } from "expo-haptics";
import type { ReactNode, Ref } from "react";
import { Pressable, StyleSheet } from "react-native";
import type {
  GestureResponderEvent,
  PressableProps,
  StyleProp,
  View,
  ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a button role, a press scale and a selection haptic. */
export function Touchable({ style, onPress, disabled, ...pressableProps }: TouchableProps) {
  function handlePress(event: GestureResponderEvent) {
    // A device without a vibrator rejects the call, and the press works without it.
    selectionAsync().catch(() => undefined);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
