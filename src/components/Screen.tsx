import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useBottomInset, useSideInsets } from "@/hooks/layout";
import { usePalette } from "@/utils/use-palette";
import { Header, type HeaderProps } from "./Header";
import { ToastHost } from "./ToastHost";

export type ScreenProps = PropsWithChildren<
  HeaderProps & {
    /** For a run: a large bar, and toasts held back so that nothing moves. */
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
  const bottomInset = useBottomInset();
  const back = {
    label: t("common.back"),
    icon: "back",
    onPress: navigation.goBack,
  } as const;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, whose room is already left.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: usePalette().page }]}
    >
      <Header
        {...header}
        large={undisturbed}
        left={left === undefined ? back : left}
      />
      {banner}
      <View
        style={[styles.fill, useSideInsets(), { paddingBottom: bottomInset }]}
      >
        <View style={styles.fill}>{children}</View>
        {!undisturbed && <FocusedToast />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
