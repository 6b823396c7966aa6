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

function ClientBanner({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const growth = useBarTextGrowth();
  return (
    <View
      style={[useSideInsets(), { backgroundColor: usePalette().amberWash }]}
    >
      <Touchable
        style={styles.banner}
        onPress={() =>
          navigation.navigate("Tabs", { screen: "Clients" }, { pop: true })
        }
      >
        <Icon name="person" color="amberInk" size={16} />
        <Text
          variant="label"
          color="amberInk"
          numberOfLines={2}
          maxFontSizeMultiplier={growth}
          style={styles.name}
        >
          {t("clients.calendarOf", { name })}
        </Text>
        <Text color="amberInk" maxFontSizeMultiplier={growth}>
          {t("common.change")}
        </Text>
      </Touchable>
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
      banner={isClient && <ClientBanner name={account.displayName} />}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  name: { flex: 1, fontWeight: "700" },
});
