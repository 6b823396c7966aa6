import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { SwitchRow } from "@/components/form/SwitchRow";
import { Column } from "@/components/Layout";
import { Page } from "@/components/Page";
import { DataRows, SimpleViewRow } from "@/components/people/AccountRows";
import { Avatar } from "@/components/people/Avatar";
import { CodeRow } from "@/components/people/CodeRow";
import { CommunityPause } from "@/components/pictures/CommunityPause";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import type { IconName } from "@/constants/icons";
import { useAccount, usePlanner, usePlannerState } from "@/context/planner";
import { useEndLink, useSignOut } from "@/hooks/account-actions";
import { reportFailure } from "@/hooks/failures";
import type { Settings } from "@/sync/settings";

function SettingRow({
  name,
  icon,
}: {
  name: keyof Settings;
  icon: IconName;
}): ReactNode {
  const { t } = useTranslation();
  const { changeSettings } = usePlanner();
  const isOn = usePlannerState(({ settings }) => settings[name]);
  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.${name}`)}
      detail={t(`settings.${name}Hint`)}
      isOn={isOn}
      onChange={(value) =>
        changeSettings({ [name]: value }).catch(reportFailure)
      }
    />
  );
}

function Supporters(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const endLink = useEndLink();
  return (
    <Section title={t("links.supporters")}>
      {account.supporters.map((supporter) => (
        <Row
          key={supporter.id}
          icon="person"
          title={supporter.displayName}
          detail={t("links.supporterHint")}
        >
          <Button
            small
            label={t("links.end")}
            aria-label={t("links.endWith", { name: supporter.displayName })}
            icon="unlink"
            tone="danger"
            onPress={() => endLink.run(supporter)}
          />
        </Row>
      ))}
      <CodeRow account={account} use="supporter" />
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const signOut = useSignOut();
  const isUser = account.role === "user";
  return (
    <Screen title={t("tabs.Settings")} left={null}>
      <Page>
        <Column gap="sm">
          <Row
            lead={<Avatar name={account.displayName} />}
            title={account.displayName}
            detail={account.email ?? t("settings.noEmail")}
            onPress={() =>
              navigation.navigate("Profile", { ownerId: account.id })
            }
          />
          <Row
            icon="days"
            title={t("settings.planningRange")}
            detail={t("settings.planningDays", {
              count: account.futureDaysLimit,
            })}
          />
          {isUser && <SimpleViewRow account={account} />}
        </Column>
        <Section title={t("settings.thisPhone")}>
          <SettingRow name="reminderSound" icon="reminder" />
          <SettingRow name="readAloud" icon="listen" />
          <SettingRow name="communityPhotos" icon="gallery" />
          <CommunityPause />
        </Section>
        {isUser && <Supporters />}
        <Section title={t("settings.account")}>
          {account.hasPassword && (
            <Row
              icon="key"
              title={t("password.change")}
              onPress={() => navigation.navigate("ChangePassword")}
            />
          )}
          <DataRows account={account} />
        </Section>
        <Section title={t("settings.about")}>
          <Row
            icon="info"
            title={t("credits.title")}
            onPress={() => navigation.navigate("Credits")}
          />
          <Text color="inkSoft">{t("settings.medicine")}</Text>
        </Section>
        <Button
          label={t("settings.signOut")}
          icon="signOut"
          isBusy={signOut.isBusy}
          onPress={signOut.run}
        />
      </Page>
    </Screen>
  );
}
