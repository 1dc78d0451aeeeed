import "./global.css";
import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createI18n, resolveLocale } from "./src/locales/i18n";
import { LocalizerProvider } from "./src/locales/useLocalizer";
import { RootNavigator } from "./src/navigation/RootNavigator";
import { ErrorBoundary } from "./src/screens/app/ErrorBoundary";
import { FailureScreen } from "./src/screens/app/FailureScreen";
import { ChartCaptureHost } from "./src/screens/result/ChartCaptureHost";
import { AppContext } from "./src/state/AppContext";
import { useAppStartup } from "./src/state/useAppStartup";
import { ThemeScope } from "./src/theme/ThemeScope";
import { useAppFonts } from "./src/theme/useAppFonts";

SplashScreen.preventAutoHideAsync();

function AppContent({ services, i18n, navigationRef }) {
  const areFontsReady = useAppFonts();
  const { appContext, error, retryStartup } = useAppStartup(services, i18n);
  const isReady = areFontsReady && Boolean(appContext || error);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (error) {
    return <FailureScreen kind="startup" error={error} onRetry={retryStartup} />;
  }
  return (
    <AppContext value={appContext}>
      <QueryClientProvider client={appContext.queryClient}>
        <ErrorBoundary>
          <ChartCaptureHost />
          <RootNavigator navigationRef={navigationRef} />
        </ErrorBoundary>
      </QueryClientProvider>
    </AppContext>
  );
}

/**
 * @param {object} props
 * @param {import("./src/services/types").Services} props.services
 * @param {object} [props.navigationRef] Receives the navigation container, for navigating from outside the app.
 */
export function App({ services, navigationRef }) {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const [i18n] = useState(() => createI18n(resolveLocale("system", services.systemSettings.getLocale().languageTag)));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeScope scheme={scheme} className="flex-1 overflow-hidden bg-background">
              <StatusBar style="auto" />
              <LocalizerProvider>
                <AppContent services={services} i18n={i18n} navigationRef={navigationRef} />
              </LocalizerProvider>
            </ThemeScope>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
