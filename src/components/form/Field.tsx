import {
  use,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/speech";
import { Icon } from "../Icon";
import { Inline } from "../Layout";
import { RevealContext } from "../Page";
import { Text } from "../Text";

export type FieldProps = {
  label?: string;
  hint?: string;
  error?: string;
  /** A form focuses its first faulty field. One that takes no typing comes into view instead. */
  ref?: Ref<{ focus: () => void }>;
};

export function Field({
  label,
  hint,
  error,
  ref,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useImperativeHandle(ref, () => ({
    focus: () => view.current && reveal?.(view.current),
  }));
  useAnnouncement(error);
  return (
    <View ref={view} style={styles.field}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  error: { flex: 1 },
});
