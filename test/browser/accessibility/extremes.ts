import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { HOUR, toIso } from "@picture-steps/core/days";
import { limits } from "@picture-steps/core/limits";
import * as make from "../../../dev/server/samples/records";
import type { Server } from "../support/server";
import { at, today } from "../support/time";

const photo = new URL("../../../src/assets/icon.png", import.meta.url);

const filler = " and then put everything back in the cupboard by the window";

const longest = (start: string, length: number) =>
  `${start.padEnd(length - 1, filler)}s`;

/** A user with the longest texts allowed, an event in every state and a change that lost. */
export async function addExtremes(server: Server) {
  const user = await server.addAccount({
    displayName: longest("Alexandra", limits.displayName),
  });
  const support = await server.addAccount({
    role: "support",
    displayName: longest("Margaret", limits.displayName),
    phoneNumber: "+44 7700 900123",
  });
  await server.link(support, user);
  await server.link(support, await server.addAccount({ displayName: "Bo" }));

  const pictureId = await server.addPicture(user, await readFile(photo));
  const title = longest("Laundry", limits.title);
  const instruction = make.instruction(user, title, [
    { text: longest("Sort", limits.stepText), pictureId, durationSec: 7200 },
    { text: "Close the door.", pictureId },
    { text: longest("Fold", limits.stepText) },
  ]);
  const instructionId = instruction.record.id;
  const event = (title: string, time: string, fields = {}) =>
    make.event(user, { title, startAt: at(time), instructionId, ...fields });
  const laundry = event(title, "08:55", {
    durationMin: 120,
    description: longest("Wash", limits.description),
  });
  await server.save(support, [
    instruction,
    make.survey(user, instructionId, [
      { type: "yesno", prompt: longest("Did you wash", limits.prompt) },
      {
        type: "choice",
        prompt: "How was it?",
        options: ["Easy", longest("Hard", limits.option)],
        optionPictureIds: [pictureId, pictureId],
      },
      { type: "text", prompt: "Anything else?" },
    ]),
    laundry,
    event("Early wash", "05:00"),
    event("Swimming", "09:10", {
      repeat: { kind: "daily", weekdays: [] },
      changedDays: [{ date: today, status: "cancelled", movedTo: null }],
    }),
    event("Ironing", "09:30"),
  ]);

  const stale = { updatedAt: toIso(Date.now() - HOUR), title: "Washing" };
  const otherPhone = await server.signIn(user, "Kitchen tablet");
  await otherPhone.request("POST", "/sync", {
    since: null,
    changes: [
      {
        type: "event",
        record: { ...laundry.record, ...stale },
        rev: randomUUID(),
        baseRev: null,
      },
    ],
  });
  return { user, support };
}
