import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyPage } from "@/components/EmptyState";
import { List } from "@/components/List";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useFormats } from "@/context/clock";
import { overlays } from "@/context/overlays";
import { useOwner } from "@/context/owner";
import { usePlanner } from "@/context/planner";
import { useTap } from "@/hooks/actions";
import { useServerQuery } from "@/hooks/server-query";
import { calls } from "@/services/api/calls";

export function PhonesScreen(): ReactNode {
  const { t } = useTranslation();
  const { call, sync } = usePlanner();
  const owner = useOwner();
  const formats = useFormats();
  const phones = useServerQuery(calls.phones(owner.id));
  const signOut = useTap(
    async ({ id, name }: { id: string; name: string | null }) => {
      const isSure = await overlays.confirm({
        icon: "signOut",
        tone: "red",
        title: t("phones.signOutQuestion", {
          name: name || t("phones.unnamed"),
        }),
        message: t("phones.signOutEffect"),
        accept: { label: t("settings.signOut"), icon: "signOut" },
      });
      if (!isSure) return;
      await call(calls.signOutPhone(owner.id, id));
      await Promise.all([phones.refetch(), sync()]);
    }
  );
  return (
    <Screen
      title={t(owner.isClient ? "phones.titleOf" : "phones.title", {
        name: owner.account.displayName,
      })}
    >
      <Loaded query={phones}>
        {(all) =>
          all.length === 0 ?
            <EmptyPage icon="phone" message={t("phones.empty")} />
          : <List
              items={all}
              keyOf={({ id }) => id}
              render={({ id, name, lastSeenAt, current }) => (
                <Card>
                  <Text variant="title">{name || t("phones.unnamed")}</Text>
                  {current ?
                    <Badge
                      icon="phone"
                      tone="green"
                      label={t("settings.thisPhone")}
                    />
                  : <>
                      <Text color="inkSoft">
                        {t("phones.lastSeen", {
                          when: formats.dayAndTime(
                            Date.parse(lastSeenAt),
                            owner.tz
                          ),
                        })}
                      </Text>
                      <Button
                        label={t("settings.signOut")}
                        icon="signOut"
                        tone="danger"
                        onPress={() => signOut({ id, name })}
                      />
                    </>
                  }
                </Card>
              )}
            />
        }
      </Loaded>
    </Screen>
  );
}
