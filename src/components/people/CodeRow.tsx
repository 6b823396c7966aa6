import type { Account } from "@picture-steps/core/api/accounts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormats, usePhoneZone } from "@/context/clock";
import { usePlanner } from "@/context/planner";
import { useServerQuery } from "@/hooks/server-query";
import { calls } from "@/services/api/calls";
import { Card } from "../Card";
import { Loaded } from "../Loaded";
import { Row } from "../Row";
import { Sheet } from "../Sheet";
import { Text } from "../Text";

type Props = { account: Account; use: "supporter" | "colleague" | "phone" };

function Code({ account, use }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const tz = usePhoneZone();
  const issued = useServerQuery(
    calls.issueCode(account.id, use === "phone" ? "sign-in" : "link")
  );
  return (
    <Loaded query={issued}>
      {({ code, expiresAt }) => (
        <>
          <Text variant="body">
            {t(`codes.${use}.how`, { name: account.displayName })}
          </Text>
          <Card>
            <Text selectable variant="step" centered style={styles.code}>
              {code}
            </Text>
          </Card>
          <Text color="inkSoft" centered>
            {t("codes.validUntil", {
              time: formats.time(Date.parse(expiresAt), tz),
            })}
          </Text>
        </>
      )}
    </Loaded>
  );
}

/** Opens a sheet with a fresh single-use code. */
export function CodeRow(props: Props): ReactNode {
  const { t } = useTranslation();
  const { sync } = usePlanner();
  const [isOpen, setOpen] = useState(false);
  const title = t(`codes.${props.use}.title`);
  function close(): void {
    setOpen(false);
    // The code has probably just been used.
    void sync();
  }
  return (
    <>
      <Row
        icon={props.use === "phone" ? "key" : "newPerson"}
        title={title}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={close}>
          <Code {...props} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
