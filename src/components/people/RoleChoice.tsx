import { roles, type Role } from "@picture-steps/core/api/accounts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "../form/Field";
import { Column } from "../Layout";
import { Row } from "../Row";
import { TickBox } from "../TickBox";

/** A role cannot be changed later, so none is chosen in advance. */
export function RoleChoice({
  chosen,
  error,
  onPress,
}: {
  chosen?: Role;
  error?: string;
  onPress: (role: Role) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t("signUp.role")} error={error}>
      <Column gap="sm" role="radiogroup" aria-label={t("signUp.role")}>
        {roles.map((role) => (
          <Row
            key={role}
            role="radio"
            aria-checked={role === chosen}
            icon={role === "user" ? "person" : "clients"}
            title={t(`signUp.${role}`)}
            end={<TickBox ticked={role === chosen} meaning="chosen" />}
            onPress={() => onPress(role)}
          />
        ))}
      </Column>
    </Field>
  );
}
