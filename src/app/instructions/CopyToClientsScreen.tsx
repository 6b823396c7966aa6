import { xor } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Failure } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Gone } from "@/components/Gone";
import { Column } from "@/components/Layout";
import { Loaded } from "@/components/Loaded";
import { OwnerScreen } from "@/components/OwnerScreen";
import { Page } from "@/components/Page";
import { Avatar } from "@/components/people/Avatar";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { TickBox } from "@/components/TickBox";
import { size, space } from "@/constants/theme";
import { overlays } from "@/context/overlays";
import { useOwner } from "@/context/owner";
import { useClients, usePlanner } from "@/context/planner";
import { ownersOfTitle } from "@/db/clients";
import type { Routine } from "@/db/instructions";
import { useAction } from "@/hooks/actions";
import { useRoutine } from "@/hooks/instructions";
import { useSnapshot } from "@/hooks/local-query";
import { copyRoutine, ownPhotosOf } from "@/sync/copy-routine";
import type { RouteProps } from "../routes";

function CopyForm({
  routine,
  onDone,
}: {
  routine: Routine;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const planner = usePlanner();
  const owner = useOwner();
  const clients = useClients().filter(({ id }) => id !== owner.id);
  const { title } = routine.instruction;
  const namesakes = useSnapshot((db) => ownersOfTitle(db, title));
  const [chosen, setChosen] = useState<string[]>([]);
  const [isAsking, setAsking] = useState(false);
  const targets = clients.filter(
    ({ id }) => chosen.length === 0 || chosen.includes(id)
  );

  const copy = useAction(async (withPhotos: boolean | undefined) => {
    const mustAsk =
      withPhotos === undefined &&
      owner.isClient &&
      (await planner.database.read((db) => ownPhotosOf(db, routine))).length >
        0;
    setAsking(mustAsk);
    if (mustAsk) return setChosen(targets.map(({ id }) => id));
    await planner.save(async (editor) => {
      for (const { id } of targets)
        await copyRoutine(planner, editor, routine, id, withPhotos);
    });
    overlays.toast({ message: t("copy.done", { count: targets.length }) });
    onDone();
  }, "inline");

  return (
    <>
      <Page>
        <Text variant="body">{t("copy.hint", { title })}</Text>
        <Column gap="sm">
          {clients.map(({ id, displayName }) => (
            <Row
              key={id}
              role="checkbox"
              aria-checked={chosen.includes(id)}
              lead={<Avatar name={displayName} />}
              title={displayName}
              detail={
                namesakes.data?.includes(id) ?
                  t("clients.hasNamesake")
                : undefined
              }
              end={<TickBox ticked={chosen.includes(id)} meaning="chosen" />}
              onPress={() => setChosen(xor(chosen, [id]))}
            />
          ))}
        </Column>
      </Page>
      <Column style={styles.footer}>
        <Failure message={copy.failure} />
        <Button
          label={
            chosen.length > 0 ?
              t("copy.toChosen", { count: targets.length })
            : t("copy.toAll")
          }
          icon="copy"
          tone="blue"
          isBusy={copy.isBusy}
          onPress={() => copy.run(undefined)}
        />
      </Column>
      {isAsking && (
        <Sheet
          title={t("copy.photosQuestion", { name: owner.account.displayName })}
          onClose={() => setAsking(false)}
        >
          <Text variant="body">
            {t("copy.photosHint", {
              name: owner.account.displayName,
              other: targets.at(0)?.displayName,
              count: targets.length,
            })}
          </Text>
          <Button
            label={t("copy.withoutPhotos")}
            icon="copy"
            tone="blue"
            onPress={() => copy.run(false)}
          />
          <Button
            label={t("copy.withPhotos")}
            icon="gallery"
            onPress={() => copy.run(true)}
          />
        </Sheet>
      )}
    </>
  );
}

export function CopyToClientsScreen({
  navigation,
  route,
}: RouteProps<"CopyToClients">): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnerScreen title={t("copy.title")}>
      <Loaded query={useRoutine(route.params.id)}>
        {(routine) =>
          routine ?
            <CopyForm
              routine={routine}
              onDone={() => navigation.isFocused() && navigation.goBack()}
            />
          : <Gone message={t("instructions.gone")} />
        }
      </Loaded>
    </OwnerScreen>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
