// Input rules, declared once for the app's forms and the server.
import { z } from "zod";
import { limits } from "./limits";
import { inPlainDigits, visiblePart } from "./typing";
import { isTimeZone } from "./zones";

// PostgreSQL cannot store NUL or half of a surrogate pair.
const storable = /^[^\0\uD800-\uDFFF]*$/u;
const fourDigitYear = /^[1-9]/;

export function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, { abort: true })
    .regex(storable, "Holds a character that cannot be stored");
}

export function requiredText(max: number): z.ZodString {
  return text(max)
    .overwrite((typed) => (visiblePart(typed) ? typed : ""))
    .min(1);
}

export const id = z.guid().toLowerCase();

/** Names a step or a question inside its record. */
export const partId = requiredText(64);

export const day = z.iso.date().regex(fourDigitYear);

export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((time) => time.replace("+00:00", "Z"))
  .refine((time) => time.endsWith("Z"), "Must be in UTC")
  .max(30)
  .regex(fourDigitYear);

export const localTime = z.iso
  .datetime({
    local: true,
    precision: -1,
    error: "Must look like 2027-01-07T08:00",
  })
  .length(16)
  .regex(fourDigitYear);

export const timeZone = z
  .string()
  .max(64, { abort: true })
  .refine(isTimeZone, "Not a known time zone");

export const email = requiredText(limits.email)
  .normalize("NFKC")
  .overwrite(visiblePart)
  .toLowerCase()
  .check(z.email({ pattern: z.regexes.unicodeEmail }));

/** Keyboards compose accents differently, so passwords are compared normalised. */
export const password = z
  .string()
  .max(limits.password.max, { abort: true })
  .normalize("NFKC")
  .min(1);

export const newPassword = password.min(limits.password.min);

export const displayName = requiredText(limits.displayName);

export const phoneNumber = requiredText(limits.phoneNumber)
  .overwrite(inPlainDigits)
  .regex(/^\+?[ ().-]*(\d[ ().-]*){3,}$/);

/** A single-use code, whatever its case, spaces and dashes. */
export const code = text(64)
  .overwrite(inPlainDigits)
  .toUpperCase()
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .min(1);

export const futureDaysLimit = z
  .int()
  .min(limits.futureDays.min)
  .max(limits.futureDays.max);
