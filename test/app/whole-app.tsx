import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/app/App";
import type { Services } from "@/services/services";
import * as make from "../../dev/server/samples/records";
import { createFakeDevice } from "../fakes/device";
import { account, createFakeServer, login } from "../fakes/server";

const at = (time: string) => ({
  local: `2027-03-10T${time}`,
  tz: "UTC",
});
export const instantAt = (time: string) => Date.parse(`${at(time).local}Z`);

/** Lets the app's timers run for a moment, as they do between a person's taps. */
export const pause = (milliseconds = 500) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function tap(name: string | RegExp, role = "button") {
  await screen.findByRole(role, { name });
  await pause();
  fireEvent.press(screen.getByRole(role, { name }));
  await pause();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pause();
}

/** The whole app on a fake device and server, at 09:10 on the faked clock. */
export async function createApp() {
  jest.useFakeTimers({ now: instantAt("09:10") });
  const server = await createFakeServer();
  const device = createFakeDevice((url, init) => server.fetch(url, init));

  async function launch(replaced: Partial<Services> = {}) {
    render(<App services={Object.assign(device.launch(), replaced)} />);
    await pause();
  }

  return {
    server,
    device,
    launch,
    kill() {
      device.kill();
      screen.unmount();
    },
    async signIn() {
      await type("E-mail", login.email);
      await type("Password", login.password);
      await tap("Sign in");
      await screen.findByRole("button", { name: "Add event" });
      await pause();
    },
    /** Puts an event with its steps on the server. */
    plan(title: string, time: string, steps: string[]) {
      const instruction = server.add(
        make.instruction(
          account,
          title,
          steps.map((text) => ({ text }))
        )
      );
      return server.add(
        make.event(account, {
          title,
          startAt: at(time),
          instructionId: instruction.id,
        })
      );
    },
    /** Answers with the reminder that rings at that time. */
    ringAt(time: string) {
      jest.setSystemTime(instantAt(time));
      device.notifications.ringDue();
      return device.notifications.rung.at(-1);
    },
  };
}
