import { limits } from "@picture-steps/core/limits";
import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { Field } from "./Field";
import { Input, type InputProps } from "./Input";

const exact = { autoCapitalize: "none", autoCorrect: false } as const;

const keyboards = {
  text: {},
  name: { autoCapitalize: "words" },
  email: { ...exact, inputMode: "email", autoComplete: "email" },
  password: {
    ...exact,
    secureTextEntry: true,
    autoComplete: "current-password",
  },
  newPassword: {
    ...exact,
    secureTextEntry: true,
    autoComplete: "new-password",
  },
  code: {
    ...exact,
    autoCapitalize: "characters",
    autoComplete: "one-time-code",
  },
  // An iPhone's number pad has no key that closes it, unless one is asked for.
  number: { inputMode: "numeric", enterKeyHint: "done" },
  phone: { inputMode: "tel", autoComplete: "tel", enterKeyHint: "done" },
} satisfies Record<string, TextInputProps>;

export type Bound<T extends FieldValues> = {
  control: Control<T, unknown, FieldValues>;
  name: FieldPath<T>;
};

type Props<T extends FieldValues> = Bound<T> &
  InputProps & {
    kind?: keyof typeof keyboards;
    hint?: string;
    hideLabel?: boolean;
  };

export function TextField<T extends FieldValues>({
  control,
  name,
  kind = "text",
  label,
  hint,
  hideLabel,
  ...rest
}: Props<T>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <Field
      label={hideLabel ? undefined : label}
      hint={hint}
      error={error?.message}
    >
      <Input
        ref={ref}
        label={label}
        value={value}
        invalid={invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...keyboards[kind]}
        {...rest}
      />
    </Field>
  );
}

export function NewPasswordField<T extends FieldValues>(
  bound: Bound<T>
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...bound}
      kind="newPassword"
      label={t("password.new")}
      hint={t("form.tooShort", { count: limits.password.min })}
    />
  );
}
