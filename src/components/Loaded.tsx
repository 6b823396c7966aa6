import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import { explain } from "@/hooks/failures";
import type { Query } from "@/hooks/local-query";
import { usePalette } from "@/utils/use-palette";
import { Button } from "./Button";
import { EmptyPage } from "./EmptyState";
import { Column } from "./Layout";
import { Text } from "./Text";

export function Waiting({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={styles.waiting}>
      <ActivityIndicator
        aria-label={t("common.loading")}
        size="large"
        color={usePalette().blue}
      />
      {message && (
        <Text role="status" variant="body" centered>
          {message}
        </Text>
      )}
    </Column>
  );
}

type Props<T> = { query: Query<T>; children: (data: T) => ReactNode };

/** A query's data, or its loading or failed state. */
export function Loaded<T>({ query, children }: Props<T>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyPage icon="warning" tone="red" message={explain(query.error)}>
        <Button
          label={t("common.retry")}
          icon="retry"
          tone="blue"
          onPress={query.refetch}
        />
      </EmptyPage>
    );
  }
  return query.data === undefined ? <Waiting /> : children(query.data);
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, justifyContent: "center", padding: space.xxl },
});
