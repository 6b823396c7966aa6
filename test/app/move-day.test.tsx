import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { createApp, instantAt, tap, type } from "./whole-app";

const DateTimeInput = ({ label, value, onChange }) => (
  <TextInput aria-label={label} value={value} onChangeText={onChange} />
);

test("a day cannot be moved to a time that has passed", async () => {
  const { server, device, launch, signIn, plan } = await createApp();
  const event = plan("Tea", "10:00", ["Boil water"]);
  server.add({
    type: "event",
    record: { ...event, repeat: { kind: "daily", weekdays: [] } },
  });
  await launch({ DateTimeInput });
  await signIn();
  fireEvent.press((await screen.findAllByText("Tea"))[0]);
  await tap("Move this day");
  await type("Time", "09:00");
  await tap("Move");
  await screen.findByText("That time has passed. Choose a later one.");
  const ringTimes = () => device.notifications.pending().map(({ at }) => at);
  expect(ringTimes()).toContain(instantAt("10:00"));

  await type("Time", "09:30");
  await tap("Move");
  expect(ringTimes()).toContain(instantAt("09:30"));
});
