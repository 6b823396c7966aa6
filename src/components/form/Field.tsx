import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "@/hooks/speech";
import { Icon } from "../Icon";
import { Column, Inline } from "../Layout";
import { Text } from "../Text";

export type FieldProps = { label?: string; hint?: string; error?: string };

export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="sm">
      {label && (
        <Text variant="label" color="inkSoft">
          {label}
        </Text>
      )}
      {children}
      {error ?
        <Inline role="alert">
          <Icon name="warning" color="redInk" size={16} />
          <Text variant="label" color="redInk" style={styles.error}>
            {error}
          </Text>
        </Inline>
      : hint && <Text color="inkSoft">{hint}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({ error: { flex: 1 } });
