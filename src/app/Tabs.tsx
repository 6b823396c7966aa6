import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Icon } from "@/components/Icon";
import { ResumeBar } from "@/components/run/ResumeBar";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { IconName } from "@/constants/icons";
import { size, space } from "@/constants/theme";
import { PinnedOwner } from "@/context/owner";
import { useAccount } from "@/context/planner";
import { useIsCramped, useIsLandscape } from "@/hooks/layout";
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
  const color = isOpen ? "amberInk" : "inkSoft";
  return (
    <Touchable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isOpen}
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
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const palette = usePalette();
  const { id, simpleView } = useAccount();
  const isTight = useIsCramped() && state.routes.length > 4;
  return (
    <>
      <PinnedOwner ownerId={id}>
        <ResumeBar />
      </PinnedOwner>
      <SafeAreaView
        edges={["left", "right", "bottom"]}
        style={
          !simpleView && [
            styles.bar,
            { backgroundColor: palette.bar, borderColor: palette.divider },
          ]
        }
      >
        {!simpleView && (
          <View role="tablist" style={styles.tabs}>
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
      </SafeAreaView>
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
