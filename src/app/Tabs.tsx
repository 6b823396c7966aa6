import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { ResumeBar } from "@/components/run/ResumeBar";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { IconName } from "@/constants/icons";
import { size, space } from "@/constants/theme";
import { PinnedOwner } from "@/context/owner";
import { useAccount } from "@/context/planner";
import { useIsCramped, useIsLandscape, useSideInsets } from "@/hooks/layout";
import { usePalette } from "@/utils/use-palette";
import { UpcomingScreen } from "./calendar/UpcomingScreen";
import { ClientsScreen } from "./clients/ClientsScreen";
import { ScreenCrash } from "./Crash";
import { InstructionsScreen } from "./instructions/InstructionsScreen";
import { ProgressScreen } from "./progress/ProgressScreen";
import type { TabRoutes } from "./routes";
import { SettingsScreen } from "./settings/SettingsScreen";

const Tab = createBottomTabNavigator<TabRoutes>();

const tabIcons: Record<keyof TabRoutes, IconName> = {
  Clients: "clients",
  Upcoming: "upcoming",
  Instructions: "steps",
  Progress: "progress",
  Settings: "settings",
};

// VoiceOver knows a tab only as a button in a tab bar.
const roles =
  Platform.OS === "ios" ?
    ({ bar: { accessibilityRole: "tabbar" }, tab: "button" } as const)
  : ({ bar: { role: "tablist" }, tab: "tab" } as const);

type TabButtonProps = {
  name: keyof TabRoutes;
  isOpen: boolean;
  isTight: boolean;
  onPress: () => void;
};

function TabButton({
  name,
  isOpen,
  isTight,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { amberEdge } = usePalette();
  const label = t(`tabs.${name}`);
  const color = isOpen ? "amberInk" : "inkSoft";
  return (
    <Touchable
      role={roles.tab}
      aria-label={label}
      aria-selected={isOpen}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[
        styles.tab,
        useIsLandscape() && styles.wideTab,
        isOpen && { borderColor: amberEdge },
      ]}
      onPress={onPress}
    >
      <Icon name={tabIcons[name]} color={color} />
      <Text
        variant="axis"
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        style={isTight && styles.tight}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const palette = usePalette();
  const { id, simpleView } = useAccount();
  const isTight = useIsCramped() && state.routes.length > 4;
  return (
    <>
      <PinnedOwner ownerId={id}>
        <ResumeBar />
      </PinnedOwner>
      <View
        style={[
          useSideInsets(),
          { paddingBottom: insets.bottom },
          !simpleView && [
            styles.bar,
            { backgroundColor: palette.bar, borderColor: palette.divider },
          ],
        ]}
      >
        {!simpleView && (
          <View {...roles.bar} collapsable={false} style={styles.tabs}>
            {state.routes.map(({ key, name }, index) => (
              <TabButton
                key={key}
                name={name as keyof TabRoutes}
                isOpen={index === state.index}
                isTight={isTight}
                onPress={() => navigation.navigate(name)}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

export function Tabs(): ReactNode {
  const { role, simpleView } = useAccount();
  return (
    <Tab.Navigator
      initialRouteName="Upcoming"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ErrorBoundary FallbackComponent={ScreenCrash}>
          {children}
        </ErrorBoundary>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      {role === "support" && !simpleView && (
        <Tab.Screen name="Clients" component={ClientsScreen} />
      )}
      <Tab.Screen name="Upcoming" component={UpcomingScreen} />
      {!simpleView && (
        <>
          <Tab.Screen name="Instructions" component={InstructionsScreen} />
          <Tab.Screen name="Progress" component={ProgressScreen} />
          <Tab.Screen name="Settings" component={SettingsScreen} />
        </>
      )}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    flexDirection: "row",
  },
  tab: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.runnerButton,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderTopWidth: 3,
    borderColor: "transparent",
  },
  wideTab: { minHeight: size.target, flexDirection: "row", gap: space.sm },
  tight: { letterSpacing: -0.4 },
});
