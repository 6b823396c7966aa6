import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import { useBarTextGrowth } from "@/hooks/layout";
import type { Query } from "@/hooks/local-query";
import { useAnnouncement } from "@/hooks/speech";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "../Icon";
import { Inline } from "../Layout";
import { Loaded } from "../Loaded";
import { OwnerScreen } from "../OwnerScreen";
import { Text } from "../Text";

/** A low strip, since the keyboard is probably open too. */
function NotSaved(): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t("form.hasErrors"));
  return (
    <Inline
      role="alert"
      style={[styles.notSaved, { backgroundColor: usePalette().redWash }]}
    >
      <Icon name="warning" color="redInk" size={16} />
      <Text
        variant="label"
        color="redInk"
        maxFontSizeMultiplier={useBarTextGrowth()}
        style={styles.words}
      >
        {t("form.hasErrors")}
      </Text>
    </Inline>
  );
}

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
      {hasErrors && <NotSaved />}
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
  notSaved: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    justifyContent: "center",
  },
  words: { flexShrink: 1 },
});
