import { useLocales } from "expo-localization";
import { useMemo } from "react";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { SheetHost, ToastProvider } from "../src/components/ui";
import { ServicesContext } from "../src/hooks/useServices";
import { createI18n, selectLanguage } from "../src/i18n";
import type { AppStore } from "../src/store/createAppStore";
import { ColorsContext, darkColors, lightColors } from "../src/theme";
import type { Services } from "../src/types";

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  const colors = useColorScheme() === "dark" ? darkColors : lightColors;
  const language = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <I18nextProvider i18n={i18n}>
                <ColorsContext value={colors}>
                  <ToastProvider>
                    <SheetHost>{children}</SheetHost>
                  </ToastProvider>
                </ColorsContext>
              </I18nextProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
