import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { InitialState, Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import { darkColors, useColors } from "../src/theme";
import { BoardScreen } from "./BoardScreen";
import { CaptureScreen } from "./CaptureScreen";
import { CorrectionScreen } from "./CorrectionScreen";
import { HistoryScreen } from "./HistoryScreen";
import { NoticesScreen } from "./NoticesScreen";
import { PrivacyScreen } from "./PrivacyScreen";
import { ReviewScreen } from "./ReviewScreen";
import type { RouteParams } from "./routes";
import { SettingsScreen } from "./SettingsScreen";

const Stack = createNativeStackNavigator<RouteParams>();

/** These screens have horizontal drags of their own, which the iOS back swipe would intercept. */
const DRAG_SCREEN_OPTIONS = { gestureEnabled: false };

export function AppNavigator({ initialState }: { initialState?: InitialState }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo<Theme>(() => {
    const baseTheme = colors === darkColors ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors]);

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{
          title: t("common.appName"),
          headerShown: false,
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? "none" : "default",
        }}
      >
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen
          name="Correction"
          component={CorrectionScreen}
          options={DRAG_SCREEN_OPTIONS}
        />
        <Stack.Screen name="Review" component={ReviewScreen} options={DRAG_SCREEN_OPTIONS} />
        <Stack.Screen name="Board" component={BoardScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Notices" component={NoticesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
