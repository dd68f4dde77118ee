import { useEffect } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import {
  createStylesHook,
  durationsMs,
  radii,
  shadows,
  spacing,
  useWindowLayout,
} from "../../theme";
import { IconButton } from "./IconButton";
import { useSheetEntry } from "./SheetHost";
import { Text } from "./Text";

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay visible under the scrolling content. */
  footer?: ReactNode;
  maxWidth?: number;
  /** Pass false when the content has its own list or scroll view. */
  isScrollable?: boolean;
  /** Pass false during work that must not be interrupted. */
  isDismissible?: boolean;
}

/**
 * A centred sheet that is open while it is mounted. Its children render under `SheetHost`, so they
 * see the app's providers but no provider of the screen.
 */
export function Sheet(props: SheetProps) {
  const { title, onClose, isDismissible = true } = props;
  function requestClose() {
    if (isDismissible) {
      onClose();
    }
  }

  useSheetEntry({
    title,
    content: <SheetFrame {...props} onClose={requestClose} />,
    onRequestClose: requestClose,
  });
  return null;
}

/** An `entering` animation hides its view at first, so a field in it could not take focus. */
function useFadeInStyle() {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: durationsMs.short })), [opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

function SheetFrame({
  title,
  onClose,
  children,
  footer,
  maxWidth = 480,
  isScrollable = true,
  isDismissible = true,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fadeIn = useFadeInStyle();
  const insets = useSafeAreaInsets();
  const { isCompact, isShort, gutter } = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  // On a phone in landscape, the keyboard leaves room for the field only.
  const isContentOnly = isShort && isKeyboardVisible;
  const verticalMargin = isShort ? spacing.sm : gutter;
  const margins = {
    marginTop: insets.top + verticalMargin,
    marginBottom: insets.bottom + verticalMargin,
    marginLeft: insets.left + gutter,
    marginRight: insets.right + gutter,
  };
  const sidePadding = { paddingHorizontal: isCompact ? spacing.lg : spacing.xl };

  return (
    <Animated.View style={[styles.backdrop, fadeIn]}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
        <View style={[styles.frame, margins]}>
          <View
            // VoiceOver's escape gesture follows native parents, which view flattening would bypass.
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { maxWidth }]}
          >
            <View style={[styles.titleRow, sidePadding, isContentOnly && styles.hidden]}>
              <Text
                role="heading"
                variant={isCompact ? "subheading" : "heading"}
                numberOfLines={3}
                style={styles.fill}
              >
                {title}
              </Text>
              <IconButton
                icon="close"
                label={t("common.close")}
                disabled={!isDismissible}
                onPress={onClose}
                style={styles.closeButton}
              />
            </View>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
                contentContainerStyle={[styles.content, sidePadding]}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.scrollView, sidePadding]}>{children}</View>
            )}
            {footer && !isContentOnly && <View style={[styles.footer, sidePadding]}>{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  hidden: { display: "none" },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  sheet: {
    width: "100%",
    flexShrink: 1,
    paddingVertical: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  closeButton: { marginRight: -spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.lg, paddingVertical: spacing.sm },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
}));
