import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "../../theme";

interface ScreenProps {
  header: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
  /** Pass false when the content has its own keyboard-aware scroll view. */
  avoidsKeyboard?: boolean;
}

/**
 * Applies the left and right safe areas to its content. Without a footer, content extends under the
 * home indicator, so a scroll view adds the bottom inset to its own padding.
 */
export function Screen({ header, footer, children, avoidsKeyboard = true }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} style={styles.screen}>
      {header}
      <View style={[styles.content, { marginLeft: insets.left, marginRight: insets.right }]}>
        {children}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
