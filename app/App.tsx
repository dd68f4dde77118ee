import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";

import { ErrorBoundary } from "../src/components/startup/ErrorBoundary";
import { StartupGate } from "../src/components/startup/StartupGate";
import { createAppStore } from "../src/store/createAppStore";
import { fontAssets } from "../src/theme/fonts";
import type { Services } from "../src/types";
import { AppNavigator } from "./AppNavigator";
import { AppProviders } from "./AppProviders";

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  if (!areFontsLoaded && fontError === null) {
    return null;
  }
  return (
    <AppProviders services={services} store={store}>
      <StatusBar style="light" />
      <StartupGate>
        <ErrorBoundary>
          <AppNavigator />
        </ErrorBoundary>
      </StartupGate>
    </AppProviders>
  );
}
