import { StyleSheet } from "react-native";

import { sizes } from "../../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import type { TouchableProps } from "./Touchable";

interface CheckboxProps extends Omit<TouchableProps, "children" | "onPress"> {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange, style, ...touchableProps }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, style]}
      {...touchableProps}
    >
      <CheckboxIcon isChecked={isChecked} />
    </Touchable>
  );
}

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxIcon({ isChecked }: { isChecked: boolean }) {
  return isChecked ? (
    <Icon name="check-box" size={26} color="primary" />
  ) : (
    <Icon name="check-box-outline-blank" size={26} color="borderStrong" />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
