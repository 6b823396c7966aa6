import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";
import { i18n } from "@/i18n/i18n";
import { DateTimeInput } from "@/services/device/DateTimeInput";
import { system } from "@/services/device/system";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const picker = jest.mocked(
  Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open })
);
const onChange = jest.fn();

async function open(mode, value, tz) {
  jest.spyOn(system, "region").mockReturnValue({ tz });
  render(
    <I18nextProvider i18n={i18n}>
      <DateTimeInput
        mode={mode}
        label="Start"
        value={value}
        display="As shown"
        onChange={onChange}
      />
    </I18nextProvider>
  );
  const field = await screen.findByRole("button", {
    name: "Start",
    value: { text: "As shown" },
  });
  expect(picker).not.toHaveBeenCalled();
  fireEvent.press(field);

  const [{ value: date, timeZoneName, onValueChange }] = picker.mock.lastCall;
  return {
    shows: date.toLocaleString("sv-SE", { timeZone: timeZoneName }),
    advance: (hours) =>
      onValueChange({}, new Date(date.getTime() + hours * 3_600_000)),
  };
}

describe.each(["Pacific/Kiritimati", "Europe/Stockholm", "Pacific/Pago_Pago"])(
  "in %s",
  (tz) => {
    test("the day that is picked is the day that is reported", async () => {
      const { shows, advance } = await open("date", "2027-03-27", tz);
      expect(shows).toContain("2027-03-27");
      advance(24);
      expect(onChange.mock.calls).toEqual([["2027-03-28"]]);
    });

    test("the time that is picked is the time that is reported", async () => {
      const { shows, advance } = await open("time", "00:30", tz);
      expect(shows).toContain(" 00:30");
      advance(2);
      expect(onChange.mock.calls).toEqual([["02:30"]]);
    });
  }
);

if (Platform.OS === "ios") {
  test("Done closes the picker", async () => {
    await open("time", "08:00", "UTC");
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
    expect(screen.queryByRole("button", { name: "Done" })).toBeNull();
  });
}
