import { z } from "zod";
import * as field from "../fields";

export const roles = ["user", "support"] as const;

export const accountSchema = z.object({
  id: z.string(),
  role: z.enum(roles),
  displayName: z.string(),
  /** Null for a client whom a support person created, who has no sign-in. */
  email: z.string().nullable(),
  hasPassword: z.boolean(),
  futureDaysLimit: z.int(),
  linkedUserIds: z.array(z.string()),
  /** The support persons linked to this account, oldest link first. */
  supporters: z.array(
    z.object({
      id: z.string(),
      displayName: z.string(),
      phoneNumber: z.string().nullable(),
    })
  ),
  phoneNumber: z.string().nullable(),
  simpleView: z.boolean(),
  tz: z.string().nullable(),
  updatedAt: z.string(),
});

export const clientSchema = accountSchema.extend({
  /** The client's signed-in phone that was last heard from; null if there is none. */
  phone: z
    .object({
      lastSeenAt: z.string(),
      upToDate: z.boolean(),
      remindersAllowed: z.boolean().nullable(),
      remindersRunOutAt: z.string().nullable(),
    })
    .nullable(),
});

export const accountChangeSchema = z
  .object({
    displayName: field.displayName,
    phoneNumber: field.phoneNumber.nullable(),
    simpleView: z.boolean(),
  })
  .partial();

export const newClientSchema = z.object({ displayName: field.displayName });

export const linkRequestSchema = z.object({ code: field.code });

export const issuedCodeSchema = z.object({
  code: z.string(),
  expiresAt: z.string(),
});

export const signedInPhoneSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  lastSeenAt: z.string(),
  current: z.boolean(),
});

export const passwordChangeSchema = z.object({
  currentPassword: field.password,
  password: field.newPassword,
});

/** A fresh sign-in, which deleting an account needs. */
export const proofSchema = z.union(
  [
    z.object({ password: field.password }),
    z.object({ idToken: z.string().min(1) }),
  ],
  "Send a password or an idToken"
);

export type Role = (typeof roles)[number];
export type Account = z.infer<typeof accountSchema>;
export type Client = z.infer<typeof clientSchema>;
export type AccountChange = z.infer<typeof accountChangeSchema>;
export type IssuedCode = z.infer<typeof issuedCodeSchema>;
export type SignedInPhone = z.infer<typeof signedInPhoneSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type Proof = z.infer<typeof proofSchema>;
