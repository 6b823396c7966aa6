import { findRoutine } from "@/db/instructions";
import * as make from "../../../dev/server/samples/records";

export const colours = ["yellow", "red", "lime", "blue"];

/** A routine with a picture in every place that can have one. */
export async function addRoutine(phone, owner) {
  const [cover, first, second, option] = await Promise.all(
    colours.map((colour) => phone.addPhoto(owner, colour))
  );
  const steps = [first, second].map((pictureId) => ({
    text: "Do this",
    pictureId,
  }));
  const { id } = await phone.put(make.instruction(owner, "Tea", steps, cover));
  const question = {
    type: "choice",
    prompt: "How?",
    options: ["Good", "Bad"],
    optionPictureIds: [option, null],
  };
  await phone.put(make.survey(owner, id, [question]));
  return id;
}

export async function coloursOf(phone, owner, id) {
  const { instruction, survey } = await phone.read((db) =>
    findRoutine(db, owner.id, id)
  );
  const ids = [instruction, ...instruction.steps].map(
    ({ pictureId }) => pictureId
  );
  return Promise.all(
    [...ids, survey.questions[0].optionPictureIds[0]].map((id) =>
      phone.shows(owner, id)
    )
  );
}
