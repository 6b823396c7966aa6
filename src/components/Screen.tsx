import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useBottomInset } from "@/hooks/layout";
import { usePalette } from "@/utils/use-palette";
import { Header, type HeaderProps } from "./Header";
import { ToastHost } from "./ToastHost";

export type ScreenProps = PropsWithChildren<
  HeaderProps & {
    /** Holds toasts back, so that nothing moves. */
    undisturbed?: boolean;
  }
>;

function FocusedToast(): ReactNode {
  return useIsFocused() && <ToastHost />;
}

/** Has a Back button unless `left` says otherwise. */
export function Screen({
  left,
  banner,
  undisturbed,
  children,
  ...header
}: ScreenProps & { banner?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const back = {
    label: t("common.back"),
    icon: "back",
    onPress: navigation.goBack,
  } as const;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: usePalette().page }]}
    >
      <Header {...header} left={left === undefined ? back : left} />
      {banner}
      <SafeAreaView
        edges={["left", "right"]}
        style={[styles.fill, { paddingBottom: useBottomInset() }]}
      >
        <View style={styles.fill}>{children}</View>
        {!undisturbed && <FocusedToast />}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
