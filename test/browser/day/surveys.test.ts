import { expectPicture, openCalendarOf } from "../support/calendar";
import { expect, test } from "../support/fixtures";
import { addPlan, addSupporter, edited, photo } from "../support/plans";
import {
  answer,
  button,
  checkbox,
  field,
  fill,
  openTab,
  pickFiles,
  radio,
  row,
  tap,
  text,
} from "../support/screen";

test("a survey is built from three kinds of question, reordered, limited and removed", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, { title: "Walk", steps: ["Go out"] });
  const { page } = await openPhone(await addSupporter(server, alex));
  const surveys = () => server.records(alex, "survey");
  const option = (number: number, question = 2) =>
    `Option ${number} of question ${question}`;
  await openCalendarOf(page, "Alex");
  await openTab(page, "Instructions");
  await row(page, "Walk").click();
  await tap(page, "Edit");
  await tap(page, "Add survey");

  await tap(page, "Add question");
  await tap(page, "Add question");
  await radio(page, "Choice").nth(1).click();
  await radio(page, "Text").nth(2).click();
  await tap(page, "Add option");
  await fill(page, {
    "Question 1": "Was it easy?",
    "Question 2": "How do you feel?",
    [option(1)]: "Happy",
    [option(2)]: " happy ",
    [option(3)]: "Tired",
    "Question 3": "What did you see?",
  });
  await tap(page, `Add a picture: ${option(3)}`);
  await pickFiles(page, "Gallery", await photo("grey"));
  await tap(page, "Save");
  await expect(text(page, "Two options are the same.")).toBeVisible();
  await tap(page, `Remove: ${option(2)}`);
  await tap(page, "Move up: Question 2");
  await expect(field(page, option(2, 1))).toHaveValue("Tired");
  await expectPicture(button(page, `Change the picture: ${option(2, 1)}`), 400);
  await tap(page, "Save");
  await expect.poll(surveys).toMatchObject([
    {
      questions: [
        {
          type: "choice",
          prompt: "How do you feel?",
          options: ["Happy", "Tired"],
          optionPictureIds: [null, expect.any(String)],
        },
        { type: "yesno", prompt: "Was it easy?", options: [] },
        { type: "text", prompt: "What did you see?", options: [] },
      ],
    },
  ]);

  await tap(page, "Edit survey");
  for (let count = 3; count < 10; count++) await tap(page, "Add question");
  await expect(text(page, "A survey can have 10 questions.")).toBeVisible();
  await expect(button(page, "Add question")).toBeHidden();
  await tap(page, "Remove: Question 1");
  await answer(page, "Remove");
  await expect(field(page, "Question 1")).toHaveValue("Was it easy?");
  await expect(button(page, "Add question")).toBeVisible();

  await tap(page, "Remove survey");
  await answer(page, "Remove");
  await expect(button(page, "Add survey")).toBeVisible();
  await expect.poll(surveys).toMatchObject([{ deleted: true }]);
});

test("answers outlive rotation and a restart, and keep the wording that was asked", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const { survey } = await addPlan(server, alex, {
    title: "Walk",
    steps: ["Go out"],
    questions: [
      { type: "yesno", prompt: "Was it easy?" },
      { type: "text", prompt: "What did you see?" },
      {
        type: "choice",
        prompt: "How do you feel?",
        options: ["Happy", "Tired"],
      },
    ],
  });
  const phone = await openPhone(alex);
  const { page } = phone;
  const typed = field(page, "Your answer (optional)");
  await tap(page, "Start");
  await tap(page, "Next");

  await tap(page, "Next");
  await expect(text(page, "Choose an answer first.")).toBeVisible();
  await radio(page, "No").click();
  await radio(page, "Yes").click();
  await tap(page, "Next");
  await typed.fill(" Ducks 🦆 ");
  await phone.rotate();
  await expect(typed).toHaveValue(" Ducks 🦆 ");
  await tap(page, "Next");
  await tap(page, "Listen: Tired");
  await expect.poll(() => phone.spoken).toEqual(["Tired"]);

  await tap(page, "Close");
  await expect(button(page, /go on$/)).toBeVisible();
  await page.reload();
  await tap(page, /go on$/);
  await radio(page, "Tired").click();
  await tap(page, "Back");
  await expect(typed).toHaveValue(" Ducks 🦆 ");

  const questions = survey.record.questions.map((question) => ({
    ...question,
    prompt: "Reworded",
  }));
  await server.save(alex, [edited(survey, { questions })]);
  await phone.reconnect();
  await tap(page, "Next");
  await tap(page, "Submit");

  await expect(checkbox(page, "Done: Walk")).toBeChecked();
  await expect
    .poll(() => server.records(alex, "answer"))
    .toMatchObject([
      {
        answers: [
          { prompt: "Was it easy?", value: "yes" },
          { prompt: "What did you see?", value: "Ducks 🦆" },
          { prompt: "How do you feel?", value: "Tired" },
        ],
      },
    ]);
});
