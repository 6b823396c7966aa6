import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { size, space } from "@/constants/theme";
import type { Query } from "@/hooks/local-query";
import { Failure } from "../Banner";
import { Loaded } from "../Loaded";
import { OwnerScreen } from "../OwnerScreen";

type Props = PropsWithChildren<{
  title: string;
  onSave?: () => void;
  /** Stays in sight above the form, since the field at fault may be scrolled away. */
  hasErrors?: boolean;
}>;

export function EditorScreen({
  title,
  onSave,
  hasErrors,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <OwnerScreen
      title={title}
      left={{ label: t("common.cancel"), onPress: navigation.goBack }}
      right={
        onSave && { label: t("common.save"), icon: "done", onPress: onSave }
      }
    >
      {hasErrors && (
        <View style={styles.errors}>
          <Failure message={t("form.hasErrors")} />
        </View>
      )}
      {children}
    </OwnerScreen>
  );
}

type LoaderProps<T> = {
  title: string;
  query: Query<T>;
  children: (data: T) => ReactNode;
};

/** Shows the editor's frame until there is something to edit. */
export function EditorLoader<T>({
  title,
  query,
  children,
}: LoaderProps<T>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <EditorScreen title={title}>
      <Loaded query={query}>{children}</Loaded>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  errors: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
});
