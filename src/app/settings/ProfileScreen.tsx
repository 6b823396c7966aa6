import { displayName, phoneNumber } from "@picture-steps/core/fields";
import { usePreventRemove } from "@react-navigation/native";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Submit } from "@/components/form/Submit";
import { TextField } from "@/components/form/TextField";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { useOwner } from "@/context/owner";
import { usePlanner } from "@/context/planner";
import { confirmLeaving } from "@/hooks/confirmations";
import { useCheckedForm, useSubmit } from "@/hooks/forms";
import type { RouteProps } from "../routes";

export function ProfileScreen({
  navigation,
}: RouteProps<"Profile">): ReactNode {
  const { t } = useTranslation();
  const { changeAccount } = usePlanner();
  const { account } = useOwner();
  const schema = z.object({
    displayName,
    number: z
      .string()
      .trim()
      .refine(
        (typed) => typed === "" || phoneNumber.safeParse(typed).success,
        t("profile.notNumber")
      ),
  });
  const form = useCheckedForm(schema, {
    displayName: account.displayName,
    number: account.phoneNumber ?? "",
  });
  const isSaved = useRef(false);
  const submit = useSubmit(form, async ({ displayName, number }) => {
    const reach = account.role === "support" && {
      phoneNumber: number ? phoneNumber.parse(number) : null,
    };
    await changeAccount(account.id, { displayName, ...reach });
    isSaved.current = true;
    navigation.goBack();
  });
  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmLeaving()))
      navigation.dispatch(data.action);
  });
  return (
    <Screen title={t("profile.title")}>
      <Page>
        <TextField
          control={form.control}
          name="displayName"
          kind="name"
          label={t("common.name")}
        />
        {account.role === "support" && (
          <TextField
            control={form.control}
            name="number"
            kind="phone"
            label={t("profile.number")}
            hint={t("profile.numberHint")}
          />
        )}
        <Submit action={submit} label={t("common.save")} icon="done" />
      </Page>
    </Screen>
  );
}
