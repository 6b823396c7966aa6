// Settings that a person has for themselves, and a support person for a client.
import type { Account } from "@picture-steps/core/api/accounts";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { overlays } from "@/context/overlays";
import { useAccount, usePlanner } from "@/context/planner";
import { useExport } from "@/hooks/account-actions";
import { useTap } from "@/hooks/actions";
import { SwitchRow } from "../form/SwitchRow";
import { Row } from "../Row";

type Props = { account: Account };

export function SimpleViewRow({ account }: Props): ReactNode {
  const { t } = useTranslation();
  const { accountId, changeAccount } = usePlanner();
  const change = useTap(async (simpleView: boolean) => {
    const isSure =
      account.id !== accountId ||
      (await overlays.confirm({
        icon: "lock",
        tone: "amber",
        title: t("simpleView.question"),
        message: t("simpleView.howToLeave"),
        accept: { label: t("simpleView.turnOn"), icon: "done" },
      }));
    if (isSure) await changeAccount(account.id, { simpleView });
  });
  return (
    <SwitchRow
      icon="lock"
      title={t("simpleView.title")}
      detail={t("simpleView.hint")}
      isOn={account.simpleView}
      onChange={change}
    />
  );
}

export function DataRows({ account }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exporting = useExport();
  const whose = account.id === usePlanner().accountId ? "mine" : "client";
  // Deleting needs a fresh sign-in, which a client without e-mail does not have.
  const canProve = useAccount().email !== null;
  const params = { ownerId: account.id };
  return (
    <>
      <Row
        icon="phone"
        title={t("phones.title")}
        onPress={() => navigation.navigate("Phones", params)}
      />
      <Row
        icon="download"
        title={t(`settings.export.${whose}`)}
        detail={t(
          exporting.isBusy ? "settings.exporting" : "settings.exportHint"
        )}
        onPress={() => exporting.run(account)}
      />
      {canProve && (
        <Row
          icon="remove"
          title={t(`deletion.${whose}.title`)}
          onPress={() => navigation.navigate("DeleteAccount", params)}
        />
      )}
    </>
  );
}
