import type { Services } from "@/services/services";
import { sessionOf } from "./session";

/** What the system runs now and then while the app is closed. */
export async function runBackgroundJob(services: Services): Promise<void> {
  const session = sessionOf(services);
  await session.getState().actions.start();
  const { planner } = session.getState();
  if (!planner) return;
  // First, since the system may cut the job short.
  await planner.reminders.rescheduleWindow();
  await planner.sync();
  await planner.idle();
}
