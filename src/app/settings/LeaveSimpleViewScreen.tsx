import { randomInt } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Emblem } from "@/components/Badge";
import { GoBackButton } from "@/components/GoBackButton";
import { Submit } from "@/components/form/Submit";
import { TextField } from "@/components/form/TextField";
import { OwnerScreen } from "@/components/OwnerScreen";
import { Page } from "@/components/Page";
import { Text } from "@/components/Text";
import { usePlanner } from "@/context/planner";
import { useCheckedForm, useSubmit } from "@/hooks/forms";
import { typedNumber } from "@/utils/typed-number";
import type { RouteProps } from "../routes";

/** Copying a new number each time is easy on purpose and out of reach of stray taps. */
export function LeaveSimpleViewScreen({
  navigation,
}: RouteProps<"LeaveSimpleView">): ReactNode {
  const { t } = useTranslation();
  const { accountId, changeAccount } = usePlanner();
  const [number] = useState(() => randomInt(1000, 10_000));
  const schema = z.object({
    typed: z
      .string()
      .refine(
        (typed) => typedNumber(typed) === number,
        t("simpleView.wrongNumber")
      ),
  });
  const form = useCheckedForm(schema, { typed: "" });
  const submit = useSubmit(form, () =>
    changeAccount(accountId, { simpleView: false })
  );
  return (
    <OwnerScreen title={t("simpleView.title")}>
      <Page>
        <Emblem icon="lock" tone="grey" />
        <Text variant="body" centered>
          {t("simpleView.typeNumber")}
        </Text>
        <Text variant="step" centered>
          {number}
        </Text>
        <TextField
          control={form.control}
          name="typed"
          kind="number"
          label={t("simpleView.number")}
          onSubmitEditing={() => submit.run()}
        />
        <Submit action={submit} label={t("simpleView.leave")} tone="plain" />
        <GoBackButton onPress={navigation.goBack} />
      </Page>
    </OwnerScreen>
  );
}
