// Every screen, sheet and dialog, and the way to it.
import { removeLink } from "@picture-steps/server/accounts/links";
import { accounts } from "@picture-steps/server/db/schema/accounts";
import { password } from "../../../dev/server/samples/accounts";
import { edited } from "../support/plans";
import { fill, pickFiles } from "../support/screen";
import type { Server } from "../support/server";
import { instantAt, today } from "../support/time";
import { addExtremes } from "./extremes";
import type { Move, Tour } from "./tour";

const sample = (name: "sam" | "maria") => async (server: Server) =>
  (await server.addSamples())[name];

const times = (count: number, move: Move): Move[] => Array(count).fill(move);

const type =
  (values: Record<string, string>): Move =>
  ({ page }) =>
    fill(page, values);

const newEmail = type({ "E-mail": "robin@example.org" });

const joinWithGoogle: Move = ({ page, chooseGoogleAccount }) =>
  chooseGoogleAccount(() => page.getByText("Continue with Google").click(), {
    email: "robin@gmail.com",
    name: "Robin",
  });

const pickBrokenPhoto: Move = ({ page }) =>
  pickFiles(page, "Steps from photos", {
    name: "broken.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("No picture"),
  });

const todaysCell = new RegExp(`day,? ${Number(today.slice(-2))} `);

const goOffline: Move = (phone) => phone.goOffline();

const ringIroning: Move = (phone) => phone.jumpTo(instantAt("09:30"));

const accountOf = async (server: Server, name: string) =>
  (await server.db.select().from(accounts)).find(({ displayName }) =>
    displayName.startsWith(name)
  )!;

const deleteInstruction: Move = async (phone, server) => {
  const user = await accountOf(server, "Alexandra");
  const [record] = await server.records(user, "instruction");
  await server.save(user, [
    edited({ type: "instruction", record }, { deleted: true }),
  ]);
  await phone.reconnect();
};

const endLink: Move = async (phone, server) => {
  const user = await accountOf(server, "Alexandra");
  const support = await accountOf(server, "Margaret");
  await removeLink(server.db, user.id, support.id);
  await phone.reconnect();
};

// prettier-ignore
export const tours = {
  "signing in": {
    person: async () => null,
    stops: [
      ["SignIn", [], "Create an account"],
      ["SignIn: errors", ["Sign in"], "Fill this in."],
      ["CodeSignIn", ["I have a code"], "Code"],
      ["ResetPassword", ["Back", "I forgot my password"], "Send code"],
      ["ResetPassword: code", [newEmail, "Send code"], "Save and sign in"],
      ["SignUp", ["Back", "Create an account"], "Send code"],
      ["SignUp: details", [newEmail, "Send code"], "Create account"],
      ["SignIn: role sheet", ["Back", joinWithGoogle], "I support someone"],
    ],
  },
  "the calendar": {
    person: sample("sam"),
    stops: [
      ["Upcoming", [], "Get dressed"],
      ["Upcoming: undo done dialog", [/^Done: /], "Already done"],
      ["DayPicker", ["Go back", "Days"], /^You can plan until/],
      ["Day", [todaysCell], "Dinner"],
      ["Day: early dialog", ["Done: Dinner"], "It is not time yet"],
      ["EventDetail", ["Go back", /^Go to bed/], "Every day"],
      ["EventDetail: move sheet", ["Move this day"], "Move"],
      ["Runner: early", ["Close", "Start"], "It is not time yet"],
      ["EventEditor", ["Go back", "Edit"], "Edit event"],
      ["EventDetail: delete dialog", ["Cancel", "Delete"], "Delete “Go to bed”?"],
      ["Day: undo toast", ["Delete"], "Undo"],
      ["EventEditor: new", ["Hide this message", "Add event"], "Choose an instruction"],
      ["EventEditor: instruction sheet", ["Choose an instruction"], "Brush teeth"],
      ["EventEditor: picture sheet", ["Close", "Add a picture"], "Community photos"],
      ["EventEditor: errors", ["Close", "Weekly", "Has a last day", "Save"], "Fill this in."],
      ["EventEditor: leave dialog", ["Cancel"], "Leave without saving?"],
    ],
  },
  "a run": {
    person: sample("sam"),
    stops: [
      ["Instructions", ["Instructions"], "Brush teeth"],
      ["Instruction", [/^Go for a walk/], "Start now"],
      ["Runner", ["Start now"], "1 / 7"],
      ["Instructions: resume bar", ["Next", "Close", "Back"], "Step 2 of 7"],
      ["Runner: timer", [/go on$/, ...times(3, "Next")], "5 / 7"],
      ["Runner: yes or no", [...times(3, "Next"), "Yes"], "1 / 3"],
      ["Runner: choice", ["Next", "Happy"], "2 / 3"],
      ["Runner: text", ["Next"], "3 / 3"],
      ["Runner: done", ["Submit", "Instructions", /^Get dressed/, "Start now", ...times(5, "Next"), "Done"], "Back to my day"],
    ],
  },
  "progress and settings": {
    person: sample("sam"),
    stops: [
      ["Progress", ["Progress"], "Routines"],
      ["Progress: year", ["Year"], "Routines"],
      ["RoutineHistory", ["Month", /^Go for a walk/], "So far"],
      ["SurveyResults", ["Survey results"], "What did you see?"],
      ["Settings", ["Back", "Back", "Settings"], "Planning range"],
      ["Settings: code sheet", ["Add a support person"], /^The code works once/],
      ["Settings: end link dialog", ["Close", "End link with Maria"], "End the link with Maria?"],
      ["Settings: sign out dialog", ["Cancel", "Sign out"], "Sign out?"],
      ["ChangePassword", ["Cancel", "Change password"], "Current password"],
      ["Phones", ["Back", "Signed-in phones"], "Pixel 8a"],
      ["Phones: sign out dialog", ["Sign out"], /^Sign out “/],
      ["Credits", ["Cancel", "Back", "Picture credits"], /^Icons: /],
      ["DeleteAccount", ["Back", "Delete my account"], "Your password"],
      ["DeleteAccount: dialog", [type({ "Your password": password }), "Delete my account"], "This cannot be undone."],
      ["Settings: simple view dialog", ["Cancel", "Back", /^Simple view/], "Turn on simple view?"],
      ["Upcoming: simple view", ["Turn on"], "Unlock"],
      ["LeaveSimpleView", ["Unlock"], "Number"],
    ],
  },
  "a support person": {
    person: sample("maria"),
    stops: [
      ["Clients", ["Clients"], "Reminders are off"],
      ["AddClient", ["Add"], "Create client"],
      ["Client: needs attention", ["Cancel", "More about Priya"], "End link"],
      ["Client", ["Back", "More about Tom"], "Invite a colleague"],
      ["Client: code sheet", ["Sign in their phone"], /^The code works once/],
      ["Upcoming: a client's", ["Close", "Back", /^Sam/], "Get dressed"],
      ["CopyToClients", ["Instructions", /^Go for a walk/, "Copy to clients", "Tom"], "Copy to 1 client"],
      ["Runner: preview", ["Back", "Start now"], "Preview"],
      ["InstructionEditor", ["Close", "Edit"], "Edit survey"],
      ["InstructionEditor: timer sheet", [/^Add timer/], "Set timer"],
      ["InstructionEditor: remove dialog", ["Close", "Remove: Step 1"], "Remove Step 1?"],
      ["SurveyBuilder", ["Cancel", "Edit survey"], "Add question"],
      ["Profile", ["Cancel", "Cancel", "Back", "Settings", /^Maria/], "Phone number (optional)"],
    ],
  },
  "a new account that allows nothing": {
    person: (server) => server.addAccount({ role: "support" }),
    options: { denied: ["notifications", "camera", "gallery"] },
    stops: [
      ["Clients: empty", ["Clients"], /^No clients yet/],
      ["Upcoming: empty", ["Upcoming"], /^No events yet/],
      ["Progress: empty", ["Progress"], "Nothing planned"],
      ["SurveyResults: empty", ["Survey results"], /^No answers yet/],
      ["Instructions: empty", ["Back", "Instructions"], /^No instructions yet/],
      ["InstructionEditor: new", ["Add instruction"], "Add step"],
      ["InstructionEditor: ready-made sheet", ["Use a ready-made routine"], "Daily living"],
      ["InstructionEditor: picture sheet", ["Close", /^Add a picture/], /not allowed to use the camera/],
      ["InstructionEditor: failure dialog", ["Close", pickBrokenPhoto], "That did not work"],
      ["Phones: offline", ["OK", "Cancel", "Settings", goOffline, "Signed-in phones"], "Try again"],
      ["Day: empty", ["Back", "Upcoming", "Days", todaysCell], /^Nothing is planned for this day/],
    ],
  },
  "the longest texts": {
    person: async (server) => (await addExtremes(server)).user,
    stops: [
      ["Upcoming: longest", [], "One of your changes was not used."],
      ["Problems", [/^One of your changes/], "Use mine"],
      ["Day: every state", ["Back", "Days", todaysCell], "Missed"],
      ["Runner: missed", [/^Early wash/, "Start"], "This was missed"],
      ["EventDetail: cancelled", ["Go back", "Back", /^Swimming/], "Restore this day"],
      ["EventDetail: longest", ["Back", /^Laundry/], /^Added by/],
      ["EventDetail: longest dialog", ["Delete"], /^Delete “Laundry/],
      ["Runner: longest", ["Cancel", "Start"], "1 / 3"],
      ["Runner: reminder dialog", [ringIroning, /^Ironing – time to start/], "Remind me later"],
      ["Runner: longest without a picture", ["Remind me later", "Next", "Next"], "3 / 3"],
      ["Instructions: longest", ["Close", ...times(3, "Back"), "Instructions"], "Step 3 of 3"],
      ["Instruction: longest", [/^Laundry.*Survey/], "Start now"],
      ["InstructionEditor: longest", ["Edit"], "Add step"],
      ["Runner: longest question", ["Cancel", "Back", /go on$/, "Next", "Next"], "Choose an answer first."],
      ["Runner: longest option", ["No", "Next", "Easy"], "How was it?"],
    ],
  },
  "the longest names": {
    person: async (server) => (await addExtremes(server)).support,
    stops: [
      ["Settings: longest", ["Settings"], /^Margaret/],
      ["Clients: longest", ["Clients"], /^Missed: /],
      ["Client: longest", [/^More about Alexandra/], "End link"],
      ["Upcoming: longest client", ["Back", /^Alexandra/], /’s calendar$/],
      ["CopyToClients: photos sheet", ["Instructions", /^Laundry/, "Copy to clients", "Copy to all clients"], "Copy without them"],
      ["Instruction: delete dialog", ["Close", "Back", "Delete"], /events use it/],
      ["Instruction: gone", ["Cancel", deleteInstruction], /^This instruction was deleted/],
      ["Instruction: link ended", [endLink], "Link ended"],
      ["Clients: link ended", ["Back", "Clients"], /^You are no longer linked to/],
    ],
  },
} satisfies Record<string, Tour>;
