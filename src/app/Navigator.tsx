import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import {
  useMemo,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";
import { EmptyPage } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { PinnedOwner } from "@/context/owner";
import { useSimpleView } from "@/context/planner";
import { useSessionPhase } from "@/context/session";
import { usePalette } from "@/utils/use-palette";
import { DayScreen } from "./calendar/DayScreen";
import { DayPickerScreen } from "./calendar/DayPickerScreen";
import { EventDetailScreen } from "./calendar/EventDetailScreen";
import { EventEditorScreen } from "./calendar/EventEditorScreen";
import { ProblemsScreen } from "./calendar/ProblemsScreen";
import { AddClientScreen } from "./clients/AddClientScreen";
import { ClientScreen } from "./clients/ClientScreen";
import { CopyToClientsScreen } from "./instructions/CopyToClientsScreen";
import { InstructionScreen } from "./instructions/InstructionScreen";
import { InstructionEditorScreen } from "./instructions/InstructionEditorScreen";
import { RunnerScreen } from "./instructions/RunnerScreen";
import { SurveyBuilderScreen } from "./instructions/SurveyBuilderScreen";
import { RoutineHistoryScreen } from "./progress/RoutineHistoryScreen";
import { SurveyResultsScreen } from "./progress/SurveyResultsScreen";
import { ChangePasswordScreen } from "./settings/ChangePasswordScreen";
import { CreditsScreen } from "./settings/CreditsScreen";
import { DeleteAccountScreen } from "./settings/DeleteAccountScreen";
import { LeaveSimpleViewScreen } from "./settings/LeaveSimpleViewScreen";
import { PhonesScreen } from "./settings/PhonesScreen";
import { ProfileScreen } from "./settings/ProfileScreen";
import { CodeSignInScreen } from "./sign-in/CodeSignInScreen";
import { ResetPasswordScreen } from "./sign-in/ResetPasswordScreen";
import { SignInScreen } from "./sign-in/SignInScreen";
import { SignUpScreen } from "./sign-in/SignUpScreen";
import { ScreenCrash } from "./Crash";
import type { Owned, Routes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<Routes>();

export function Navigation(
  props: ComponentProps<typeof NavigationContainer>
): ReactNode {
  const { page } = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [page]
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      {...props}
    />
  );
}

const signInScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
  </>
);

function useScreenOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? "none" : "default",
  };
}

export function SignedOutNavigator(): ReactNode {
  return (
    <Navigation>
      <Stack.Navigator screenOptions={useScreenOptions()}>
        {signInScreens}
      </Stack.Navigator>
    </Navigation>
  );
}

function Unlinked(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("links.endedTitle")}>
      <EmptyPage icon="unlink" message={t("links.endedScreen")} />
    </Screen>
  );
}

function screenLayout({
  route,
  children,
}: {
  route: { name: string; params?: object };
  children: ReactElement;
}): ReactElement {
  if (route.name === "Tabs") return children;
  const params: Owned = route.params ?? {};
  return (
    <ErrorBoundary FallbackComponent={ScreenCrash}>
      <PinnedOwner ownerId={params.ownerId} whenUnlinked={<Unlinked />}>
        {children}
      </PinnedOwner>
    </ErrorBoundary>
  );
}

/** A screen that is not listed cannot be reached, which is what locks simple view. */
export function AccountStack(): ReactNode {
  const isSignedIn = useSessionPhase() === "signedIn";
  const isSimple = useSimpleView();
  const isStill = useReducedMotion();
  // These only look modal: a native modal would cover the app's dialogs on iOS.
  const rising = {
    animation: isStill ? "none" : "slide_from_bottom",
    gestureEnabled: false,
  } as const;
  return (
    <Stack.Navigator
      screenLayout={screenLayout}
      screenOptions={useScreenOptions()}
    >
      {isSignedIn ?
        <Stack.Screen name="Tabs" component={Tabs} />
      : signInScreens}
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="Runner" component={RunnerScreen} options={rising} />
      {isSignedIn && isSimple && (
        <Stack.Screen
          name="LeaveSimpleView"
          component={LeaveSimpleViewScreen}
        />
      )}
      {isSignedIn && !isSimple && (
        <>
          <Stack.Screen name="DayPicker" component={DayPickerScreen} />
          <Stack.Screen name="Day" component={DayScreen} />
          <Stack.Screen name="Problems" component={ProblemsScreen} />
          <Stack.Screen name="Instruction" component={InstructionScreen} />
          <Stack.Screen name="SurveyResults" component={SurveyResultsScreen} />
          <Stack.Screen
            name="RoutineHistory"
            component={RoutineHistoryScreen}
          />
          <Stack.Screen name="Client" component={ClientScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen
            name="ChangePassword"
            component={ChangePasswordScreen}
          />
          <Stack.Screen name="Phones" component={PhonesScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Group screenOptions={rising}>
            <Stack.Screen name="EventEditor" component={EventEditorScreen} />
            <Stack.Screen
              name="InstructionEditor"
              component={InstructionEditorScreen}
            />
            <Stack.Screen
              name="SurveyBuilder"
              component={SurveyBuilderScreen}
            />
            <Stack.Screen
              name="CopyToClients"
              component={CopyToClientsScreen}
            />
            <Stack.Screen name="AddClient" component={AddClientScreen} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
