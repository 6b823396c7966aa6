import { HOUR, toIso } from "@picture-steps/core/days";
import { planningWindow } from "@picture-steps/core/planning-window";
import {
  openOccurrence,
  planReminders,
  type PlanInput,
  type ReminderPlan,
} from "@picture-steps/core/reminder-plan";
import { dayIn } from "@picture-steps/core/zones";
import { isEqual, noop } from "es-toolkit";
import { readPlanInput, recordScheduled, storeSnooze } from "@/db/reminders";
import { t } from "@/i18n/i18n";
import type { Notice, Notifier, Reminders } from "@/services/notifications";
import { formatsFor } from "@/utils/formats";
import { oneAtATime } from "@/utils/one-at-a-time";
import type { Workspace } from "./workspace";

export function prepareNotifier(notifier: Notifier): Promise<void> {
  return notifier.prepare({
    snooze: t("reminders.snooze"),
    soundChannel: t("reminders.soundChannel"),
    silentChannel: t("reminders.silentChannel"),
  });
}

function noticesFor(
  { accountId, services, state }: Workspace,
  { reminders, runsOutAt }: ReminderPlan
): Notice[] {
  const region = services.system.region();
  const shared = { accountId, sound: state.getState().settings.reminderSound };
  const notices = reminders.map(
    ({ id, at, occurrence: { eventId, date, startsAt, details } }) => ({
      ...shared,
      id,
      at,
      title: t("reminders.title", { title: details.title }),
      body: t("reminders.body", {
        time: formatsFor(region).time(startsAt, region.tz),
      }),
      occurrence: { eventId, date },
    })
  );
  if (runsOutAt === null) return notices;
  const title = t("reminders.openApp");
  const body = t("reminders.openAppBody");
  return [
    ...notices,
    { ...shared, id: "open-app", at: runsOutAt, title, body, occurrence: null },
  ];
}

/** Android may ring a while late, so a notice that is just overdue stays if it is still true. */
function mayStillRing(notice: Notice | null, input: PlanInput): boolean {
  if (
    !notice?.occurrence ||
    notice.at > input.now ||
    input.now - notice.at > HOUR
  )
    return false;
  const occurrence = openOccurrence(input, notice.occurrence);
  return (
    occurrence !== null && occurrence.startsAt === input.rung.get(notice.id)
  );
}

export function createReminders(
  workspace: Workspace
): Reminders & { idle: () => Promise<void> } {
  const { accountId, database, state, closing } = workspace;
  const { notifier, system } = workspace.services;
  // Android still lists alarms that a force-stop erased, so each start arms them all anew.
  let isArmed = false;
  let recorded: Notice[] | null = null;

  function readInput(): Promise<PlanInput> {
    const now = system.now();
    const { tz } = system.region();
    const window = planningWindow(
      dayIn(now, tz),
      state.getState().account.futureDaysLimit
    );
    return database.read((db) =>
      readPlanInput(db, { id: accountId, tz }, window, now)
    );
  }

  /** Cancels before it adds, because iOS drops whatever passes its limit. */
  async function arm(
    wanted: Notice[],
    pending: Map<string, Notice | null>,
    input: PlanInput
  ): Promise<boolean> {
    for (const [id, notice] of pending) {
      const isWanted = wanted.some((other) => other.id === id);
      if (!isWanted && !mayStillRing(notice, input)) await notifier.cancel(id);
    }
    const missing = wanted.filter(
      (notice) => !isArmed || !isEqual(pending.get(notice.id), notice)
    );
    const results = await Promise.allSettled(
      missing.map((notice) => notifier.schedule(notice))
    );
    return results.every(({ status }) => status === "fulfilled");
  }

  async function dismissSettled(input: PlanInput): Promise<void> {
    for (const { id, occurrence } of await notifier.shown()) {
      if (occurrence && !openOccurrence(input, occurrence))
        await notifier.dismiss(id);
    }
  }

  const lane = oneAtATime(async () => {
    if (closing.aborted) return;
    if (!isArmed) await prepareNotifier(notifier);
    // Listed before the clock is read, so that one that rings meanwhile is not set again.
    const pending = await notifier.pending();
    const input = await readInput();
    const plan = planReminders(input);
    const wanted = noticesFor(workspace, plan);
    isArmed = await arm(wanted, pending, input);
    const allowed =
      isArmed &&
      (await notifier.isAllowed(state.getState().settings.reminderSound));
    state.setState({
      reminders: {
        allowed,
        runOutAt: plan.runsOutAt === null ? null : toIso(plan.runsOutAt),
      },
    });
    if (!isEqual(recorded, wanted)) {
      // On a full disk the reminders stand all the same. At worst one rings twice.
      await database
        .write((db) => recordScheduled(db, plan.reminders, input.now))
        .then(() => (recorded = wanted), noop);
    }
    await dismissSettled(input);
  });

  return {
    async schedule(eventId, at, date) {
      await database.write((db) => storeSnooze(db, { eventId, date, at }));
      await lane.run();
    },
    async cancel(id) {
      await notifier.cancel(id);
      await notifier.dismiss(id);
    },
    rescheduleWindow: lane.run,
    idle: lane.idle,
  };
}
