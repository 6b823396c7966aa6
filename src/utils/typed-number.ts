import { inPlainDigits } from "@picture-steps/core/typing";

/** Null for a blank field, and NaN for anything but a whole number. */
export function typedNumber(typed: string): number | null {
  const digits = inPlainDigits(typed);
  if (digits === "") return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
