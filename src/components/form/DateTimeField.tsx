import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useFormats } from "@/context/clock";
import { useServices } from "@/context/services";
import { Field } from "./Field";
import type { Bound } from "./TextField";

type Props<T extends FieldValues> = Bound<T> & {
  mode: "date" | "time";
  label: string;
};

export function DateTimeField<T extends FieldValues>({
  control,
  name,
  mode,
  label,
}: Props<T>): ReactNode {
  const { DateTimeInput } = useServices();
  const formats = useFormats();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  // A field that is being cleared renders once more before it goes.
  if (!value) return null;
  const display =
    mode === "date" ? formats.shortDay(value) : formats.clock(value);
  return (
    <View style={styles.field}>
      <Field ref={ref} label={label} error={fieldState.error?.message}>
        <DateTimeInput
          mode={mode}
          label={label}
          value={value}
          display={display}
          onChange={onChange}
        />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: "100%", alignSelf: "stretch" },
});
