import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { size, space } from "@/constants/theme";
import { useOwner } from "@/context/owner";
import { useAccount } from "@/context/planner";
import { useServices } from "@/context/services";
import { reportFailure } from "@/hooks/failures";
import { useBarTextGrowth, useSideInsets } from "@/hooks/layout";
import { usePalette } from "@/utils/use-palette";
import type { HeaderAction } from "./Header";
import { Icon } from "./Icon";
import { Screen, type ScreenProps } from "./Screen";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

function ClientBanner({
  name,
  canChange,
}: {
  name: string;
  canChange: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const growth = useBarTextGrowth();
  const whose = (
    <>
      <Icon name="person" color="amberInk" size={16} />
      <Text
        variant="label"
        color="amberInk"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={growth}
        style={styles.name}
      >
        {t("clients.calendarOf", { name })}
      </Text>
    </>
  );
  return (
    <View
      style={[useSideInsets(), { backgroundColor: usePalette().amberWash }]}
    >
      {canChange ?
        <Touchable
          style={[styles.banner, styles.target]}
          onPress={() =>
            navigation.navigate("Tabs", { screen: "Clients" }, { pop: true })
          }
        >
          {whose}
          <Text color="amberInk" maxFontSizeMultiplier={growth}>
            {t("common.change")}
          </Text>
        </Touchable>
      : <View style={styles.banner}>{whose}</View>}
    </View>
  );
}

function useCallAction(): HeaderAction | null {
  const { t } = useTranslation();
  const { system } = useServices();
  const number = useAccount().supporters.find(
    ({ phoneNumber }) => phoneNumber
  )?.phoneNumber;
  if (!number) return null;
  return {
    label: t("simpleView.call"),
    icon: "call",
    large: true,
    onPress: () => system.call(number).catch(reportFailure),
  };
}

/** A screen of someone's calendar. It says whose, and in simple view its one action is to call for help. */
export function OwnerScreen({ right, ...rest }: ScreenProps): ReactNode {
  const { account, isClient } = useOwner();
  const call = useCallAction();
  return (
    <Screen
      {...rest}
      right={useAccount().simpleView ? call : right}
      banner={
        isClient && (
          <ClientBanner
            name={account.displayName}
            canChange={!rest.undisturbed}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  target: { minHeight: size.target },
  name: { flex: 1, fontWeight: "700" },
});
