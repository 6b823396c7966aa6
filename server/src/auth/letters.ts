// Mails hold nothing that a caller typed, so they cannot carry anyone's message.
import type { Mail } from "../context";
import { codeMinutes } from "./codes";

export type Letter = Omit<Mail, "to">;

const ignore = "If you did not ask for this, you do not need to do anything.";

function codeLetter(purpose: string, code: string): Letter {
  return {
    subject: `Picture Step By Step: your code to ${purpose}`,
    text: `Type this code in the app to ${purpose}:\n\n${code}\n\nIt works once, for ${codeMinutes} minutes. Do not give it to anyone.\n${ignore}\n`,
  };
}

export const letters = {
  signUp: (code: string) => codeLetter("create your account", code),
  passwordReset: (code: string) => codeLetter("choose a new password", code),
  alreadyRegistered: {
    subject: "Picture Step By Step: you already have an account",
    text: `This address already has an account, so you can sign in.\nIf you forgot your password, you can choose a new one on the sign-in screen.\n\n${ignore}\n`,
  },
};
