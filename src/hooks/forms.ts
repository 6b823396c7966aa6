import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { t } from "@/i18n/i18n";
import { hasCode } from "@/services/api/http";
import { useAction, type Action } from "./actions";
import { explain } from "./failures";

export type Form<T extends FieldValues> = UseFormReturn<T, unknown, T>;
export type FormSchema<T> = z.ZodType<T, T>;

const inPlainWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === "too_big")
    return t("form.tooLong", { count: Number(issue.maximum) });
  if (issue.code === "too_small") {
    return issue.minimum === 1 ?
        t("form.required")
      : t("form.tooShort", { count: Number(issue.minimum) });
  }
  return t(
    issue.code === "invalid_format" && issue.format === "email" ?
      "form.notEmail"
    : "form.invalid"
  );
};

/** A form that checks its values by the rules that the server uses. */
export function useCheckedForm<T extends FieldValues>(
  schema: FormSchema<T>,
  initial: Partial<T>
): Form<T> {
  return useForm<T, unknown, T>({
    defaultValues: initial as DefaultValues<T>,
    resolver: zodResolver(schema, { error: inPlainWords }),
  });
}

/**
 * Checks every field at each change while there are errors, and answers whether there are.
 * One field's change can mend another's fault, as Once does for a missing weekday.
 */
export function useRecheck<T extends FieldValues>(form: Form<T>): boolean {
  // Reading `formState.errors` would draw the whole form again at every save.
  const [hasErrors, setHasErrors] = useState(false);
  useEffect(
    () =>
      form.subscribe({
        formState: { errors: true },
        callback: ({ errors = {} }) =>
          setHasErrors(Object.keys(errors).length > 0),
      }),
    [form]
  );
  useEffect(() => {
    if (!hasErrors) return;
    const callback = (): void => void form.trigger();
    return form.subscribe({ formState: { values: true }, callback });
  }, [form, hasErrors]);
  return hasErrors;
}

/**
 * Sends a form if it is valid. A code or password that the server refuses is
 * marked in the field named by `secret`. Any other failure is for the form to show.
 */
export function useSubmit<T extends FieldValues>(
  form: Form<T>,
  send: (values: T) => Promise<unknown>,
  secret?: FieldPath<T>
): Action {
  return useAction(async () => {
    try {
      await form.handleSubmit(send)();
    } catch (error) {
      if (!secret || !hasCode(error, "wrong_code", "wrong_password"))
        throw error;
      form.setError(secret, { message: explain(error) }, { shouldFocus: true });
    }
  }, "inline");
}
