import { z } from "zod";
import * as field from "../fields";
import { limits } from "../limits";
import { roles } from "./accounts";

const fromPhone = z.object({
  /** Names the phone in the list of signed-in phones. */
  phoneName: field.text(limits.displayName).optional(),
});

export const loginSchema = fromPhone.extend({
  email: field.email,
  password: field.password,
});

export const googleLoginSchema = fromPhone.extend({
  idToken: z.string().min(1),
  /** Needed only when this sign-in creates the account. */
  role: z.enum(roles).optional(),
});

export const codeLoginSchema = fromPhone.extend({ code: field.code });

export const codeRequestSchema = z.object({ email: field.email });

export const passwordResetSchema = fromPhone.extend({
  email: field.email,
  code: field.code,
  password: field.newPassword,
});

export const signUpSchema = passwordResetSchema.extend({
  displayName: field.displayName,
  role: z.enum(roles),
});

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

export const capabilitiesSchema = z.object({
  signUp: z.boolean(),
  passwordReset: z.boolean(),
  google: z.boolean(),
});

/** Each path under `/auth/` that answers with tokens, and its body. */
export type SignInRequest =
  | { way: "login"; body: z.infer<typeof loginSchema> }
  | { way: "google"; body: z.infer<typeof googleLoginSchema> }
  | { way: "code"; body: z.infer<typeof codeLoginSchema> }
  | { way: "sign-up"; body: z.infer<typeof signUpSchema> }
  | { way: "password-reset"; body: z.infer<typeof passwordResetSchema> };

export type Tokens = z.infer<typeof tokensSchema>;
export type Capabilities = z.infer<typeof capabilitiesSchema>;
