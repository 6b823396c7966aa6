import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Keyboard, Platform, Pressable, StyleSheet, Text } from "react-native";
import { dayIn, timeOf, toInstant, toLocal } from "@picture-steps/core/zones";
import { radius, size, space, typeScale } from "@/constants/theme";
import { usePalette } from "@/utils/use-palette";
import type { DateTimeInputProps } from "../system";
import { PickerDialog } from "./PickerDialog";
import { system } from "./system";

type PickerProps = {
  mode: DateTimeInputProps["mode"];
  value: Date;
  timeZoneName: string;
  onValueChange: (event: unknown, date: Date) => void;
};

/**
 * The pickers deal in instants. Days are picked in the phone's zone, so that the
 * right one is marked as today, and times in UTC, where no clock change skips any.
 */
function pickerProps({
  mode,
  value,
  onChange,
}: DateTimeInputProps): PickerProps {
  const isDate = mode === "date";
  const tz = isDate ? system.region().tz : "UTC";
  const local = isDate ? `${value}T12:00` : `2000-01-01T${value}`;
  return {
    mode,
    value: new Date(toInstant(local, tz)),
    timeZoneName: tz,
    onValueChange(_, date) {
      const instant = date.getTime();
      onChange(isDate ? dayIn(instant, tz) : timeOf(toLocal(instant, tz)));
    },
  };
}

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, display } = props;
  const palette = usePalette();
  const [dialogOpen, setDialogOpen] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({
        ...pickerProps(props),
        onError: console.warn,
      });
    } else {
      setDialogOpen(true);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={display}
        onPress={open}
        style={({ pressed }) => [
          styles.field,
          {
            backgroundColor: pressed ? palette.divider : palette.well,
            borderColor: palette.edge,
          },
        ]}
      >
        <Text style={[styles.value, { color: palette.ink }]}>{display}</Text>
        <FontAwesome6
          name={mode === "date" ? "calendar-days" : "clock"}
          size={typeScale.body.fontSize}
          color={palette.inkSoft}
        />
      </Pressable>
      {dialogOpen && (
        <PickerDialog title={label} onClose={() => setDialogOpen(false)}>
          <DateTimePicker
            {...pickerProps(props)}
            display={mode === "date" ? "inline" : "spinner"}
            accentColor={palette.blue}
            textColor={palette.ink}
          />
        </PickerDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.cell,
  },
  value: { ...typeScale.body, flex: 1 },
});
