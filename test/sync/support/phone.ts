import { addDays, toIso } from "@picture-steps/core/days";
import type {
  CalendarEvent,
  EventDetails,
  TypedRecord,
} from "@picture-steps/core/records";
import { issueCode } from "@picture-steps/server/auth/codes";
import { changeEvent } from "@/db/events";
import { countUnsent } from "@/db/outbox";
import { findPictures } from "@/db/pictures";
import { listProblems } from "@/db/problems";
import { putRecord, recordTables } from "@/db/records";
import type { EditableType } from "@/db/schema";
import { addPhoto } from "@/sync/local-pictures";
import type { Planner } from "@/sync/planner";
import { sessionOf } from "@/sync/session";
import * as make from "../../../dev/server/samples/records";
import { createFakeDevice } from "../../fakes/device";
import type { TestServer } from "../../server/harness";
import { colourAt } from "../../server/picture-fixtures";
import { online, tripTo, type Trip } from "./network";

type Person = { id: string };

const today = toIso(Date.now()).slice(0, 10);

export const daily = { kind: "daily", weekdays: [] };

export const inDays = (count: number) => addDays(today, count);

/** An event's start. The day after tomorrow is ahead whenever a test runs. */
export const at = (time: string, daysAhead = 2) => ({
  local: `${inDays(daysAhead)}T${time}`,
  tz: "UTC",
});

export const instantAt = (time: string, daysAhead = 2) =>
  Date.parse(`${at(time, daysAhead).local}Z`);

/** The app without its screens, on a fake device, in reach of the real server. */
export function createPhone(server: TestServer) {
  const device = createFakeDevice((url, init) => {
    init.signal.throwIfAborted();
    const trip = tripTo(phone.server, url, init);
    phone.trips.push(trip);
    return phone.network(trip);
  });
  let session: ReturnType<typeof sessionOf>;

  const read: Planner["database"]["read"] = (work) =>
    phone.planner.database.read(work);
  const save: Planner["save"] = (work) => phone.planner.save(work);

  const phone = {
    server,
    device,
    network: online,
    trips: [] as Trip[],
    tripsTo: (prefix: string) =>
      phone.trips.filter(({ path }) => path.startsWith(prefix)),
    get session() {
      return session.getState();
    },
    get planner() {
      return phone.session.planner;
    },
    get state() {
      return phone.planner.state.getState();
    },
    read,
    save,

    /** Kills the app if it is running, and starts it. */
    async restart() {
      session = sessionOf(device.launch());
      await phone.session.actions.start();
    },
    async signIn({ id }: Person) {
      const { db, options } = phone.server;
      const { code } = await issueCode(db, options.jwtSecret, {
        purpose: "sign-in",
        subject: id,
      });
      await phone.session.actions.signIn({ way: "code", body: { code } });
    },
    /** Syncs, and waits for the pictures and reminders too. */
    async sync() {
      const { planner } = phone;
      await planner.sync();
      await planner.idle();
    },

    async put({ type, record }: TypedRecord<EditableType>) {
      await save((editor) => putRecord(editor, type, record));
      return record;
    },
    addEvent: (owner: Person, details: Partial<EventDetails> = {}) =>
      phone.put(
        make.event(owner, { title: "Swim", startAt: at("16:00"), ...details })
      ),
    change: ({ ownerId, id }: CalendarEvent, fields: Partial<CalendarEvent>) =>
      save((editor) =>
        changeEvent(editor, ownerId, id, (event) => ({ ...event, ...fields }))
      ),
    addPhoto: async (owner: Person, colour: string) =>
      addPhoto(phone.planner, owner.id, await device.pictures.shoot(colour)),

    records: (type: EditableType) =>
      read((db) => db.select().from(recordTables[type])),
    titles: async () =>
      (await phone.records("event"))
        .filter(({ deleted }) => !deleted)
        .map(({ title }) => title)
        .sort(),
    unsent: () => read(countUnsent),
    problems: () => read((db) => listProblems(db, phone.planner.accountId)),
    picture: async (owner: Person, id: string) =>
      (await read((db) => findPictures(db, owner.id, [id]))).at(0),
    /** The colour that a screen would show for the picture, or null for none. */
    async shows(owner: Person, id: string) {
      const name = (await phone.picture(owner, id))?.localPath;
      return name ?
          colourAt(device.pictures.read(await phone.planner.folder.uri(name)))
        : null;
    },

    pending: device.notifications.pending,
    setClockOff(by: number) {
      device.clock = () => Date.now() + by;
    },
    /** Stops the clock at this time, and rings what is due. */
    jumpTo(instant: number) {
      device.clock = () => instant;
      device.notifications.ringDue();
    },
  };
  return phone;
}

export type Phone = ReturnType<typeof createPhone>;
