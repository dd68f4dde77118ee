import { useContext, useEffect, useRef } from "react";
import type { TextInput } from "react-native";

import { IsModalShownContext } from "./SheetHost";
import { TextField } from "./TextField";
import type { TextFieldProps } from "./TextField";

/**
 * A field that takes focus once its sheet is on screen. `autoFocus` runs before Android's dialog
 * window can open the keyboard, and on iOS it skips `selectTextOnFocus`.
 */
export function SheetTextField(props: Omit<TextFieldProps, "ref" | "autoFocus">) {
  const inputRef = useRef<TextInput>(null);
  const isModalShown = useContext(IsModalShownContext);

  useEffect(() => {
    if (isModalShown) {
      inputRef.current?.focus();
    }
  }, [isModalShown]);

  return <TextField ref={inputRef} {...props} />;
}
