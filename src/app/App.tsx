import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { iconFont } from "@/components/Icon";
import { ClockProvider } from "@/context/clock";
import { QueryScope } from "@/context/QueryScope";
import { ServicesContext, useServices } from "@/context/services";
import {
  useSessionActions,
  useSessionPhase,
  useSessionPlanner,
} from "@/context/session";
import { i18n } from "@/i18n/i18n";
import type { Services } from "@/services/services";
import { usePalette } from "@/utils/use-palette";
import { AccountApp } from "./AccountApp";
import { AppCrash, StartFailure } from "./Crash";
import { SignedOutNavigator } from "./Navigator";

function SignInGate(): ReactNode {
  const { system } = useServices();
  const { start } = useSessionActions();
  const phase = useSessionPhase();
  const planner = useSessionPlanner();
  // Icons carry meaning here, so no screen is shown before they can be.
  const [hasIcons, iconError] = useFonts(iconFont);
  const isReady = phase !== "starting" && (hasIcons || iconError !== null);
  useEffect(() => void start(), [start]);
  useEffect(() => {
    if (isReady) void system.reveal();
  }, [isReady, system]);
  if (!isReady) return null;
  if (phase === "failed") return <StartFailure onRetry={start} />;
  // The key drops every cached query and open screen on signing in or out.
  return (
    <QueryScope key={planner?.id}>
      {planner ?
        <AccountApp planner={planner} />
      : <SignedOutNavigator />}
    </QueryScope>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: usePalette().page }}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <StatusBar style="auto" />
          <ErrorBoundary
            FallbackComponent={AppCrash}
            onError={services.system.reveal}
          >
            <ServicesContext value={services}>
              <ClockProvider>
                <SignInGate />
              </ClockProvider>
            </ServicesContext>
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
