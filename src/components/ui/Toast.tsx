import { createContext, useCallback, useContext, useEffect, useState } from "react";
import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, durationsMs, radii, shadows, sizes, spacing } from "../../theme";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ToastOptions {
  message: string;
  tone?: "info" | "success" | "error";
  action?: { label: string; onPress: () => void };
}

const SHORT_TIMEOUT_MS = 3000;
/** An error takes longer to read, and an action needs time to be reached. */
const LONG_TIMEOUT_MS = 7000;
/** Clears the footer, so that a toast never covers the primary action. */
const BOTTOM_OFFSET = 104;

const TONE_ICONS: Record<NonNullable<ToastOptions["tone"]>, IconName> = {
  info: "info-outline",
  success: "check-circle",
  error: "error-outline",
};

/** Shows a toast in place of the current one. Null hides the current one. */
type ShowToast = (toast: ToastOptions | null) => void;

const CurrentToastContext = createContext<ToastOptions | null>(null);
const ShowToastContext = createContext<ShowToast>(() => undefined);

export function useToast(): ShowToast {
  return useContext(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const showToast = useCallback<ShowToast>((nextToast) => {
    setToast(nextToast);
    if (nextToast) {
      AccessibilityInfo.announceForAccessibility(nextToast.message);
    }
  }, []);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timeoutMs = toast.action || toast.tone === "error" ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Draws the current toast. `SheetHost` mounts it in the topmost native window. */
export function ToastViewport({ isOverSheet = false }: { isOverSheet?: boolean }) {
  const toast = useContext(CurrentToastContext);
  const showToast = useToast();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  if (toast === null) {
    return null;
  }
  const { message, tone = "info", action } = toast;
  // A sheet's buttons can be at any height in the lower half of the window.
  const position = isOverSheet
    ? { top: insets.top + spacing.lg }
    : { bottom: insets.bottom + BOTTOM_OFFSET };

  return (
    <KeyboardStickyView
      enabled={!isOverSheet}
      offset={{ opened: BOTTOM_OFFSET - spacing.lg + insets.bottom }}
      style={[styles.viewport, position]}
    >
      <Animated.View
        entering={FadeIn.duration(durationsMs.short)}
        pointerEvents={action ? "auto" : "none"}
        style={styles.toast}
      >
        <Icon name={TONE_ICONS[tone]} size={20} color="onToast" />
        <View role="alert" style={styles.message}>
          <Text variant="bodyMedium" color="onToast">
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          >
            <Text variant="label" color="toastAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewport: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: 560,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.toast,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: "center", paddingLeft: spacing.sm },
}));
