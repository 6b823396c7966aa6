import { xor } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Failure } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Gone } from "@/components/Gone";
import { Loaded } from "@/components/Loaded";
import { OwnerScreen } from "@/components/OwnerScreen";
import { Page } from "@/components/Page";
import { Avatar } from "@/components/people/Avatar";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { TickBox } from "@/components/TickBox";
import { overlays } from "@/context/overlays";
import { useOwner } from "@/context/owner";
import { useClients, usePlanner } from "@/context/planner";
import type { Routine } from "@/db/instructions";
import { useAction } from "@/hooks/actions";
import { useRoutine } from "@/hooks/instructions";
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
  const [chosen, setChosen] = useState<string[]>([]);
  /** Who the copy is for, while the question about the client's photos is open. */
  const [asking, setAsking] = useState<string[] | null>(null);

  const copy = useAction(
    async ({ ids, withPhotos }: { ids: string[]; withPhotos?: boolean }) => {
      const mustAsk =
        withPhotos === undefined &&
        owner.isClient &&
        (await planner.database.read((db) => ownPhotosOf(db, routine))).length >
          0;
      setAsking(mustAsk ? ids : null);
      if (mustAsk) return;
      await planner.save(async (editor) => {
        for (const id of ids)
          await copyRoutine(planner, editor, routine, id, withPhotos);
      });
      overlays.toast({ message: t("copy.done", { count: ids.length }) });
      onDone();
    },
    "inline"
  );

  return (
    <Page>
      <Text variant="body">
        {t("copy.hint", { title: routine.instruction.title })}
      </Text>
      <Failure message={copy.failure} />
      <Button
        label={t("copy.toAll")}
        icon="clients"
        tone="blue"
        isBusy={copy.isBusy}
        onPress={() => copy.run({ ids: clients.map(({ id }) => id) })}
      />
      <Section title={t("copy.orChoose")}>
        {clients.map(({ id, displayName }) => (
          <Row
            key={id}
            role="checkbox"
            aria-checked={chosen.includes(id)}
            lead={<Avatar name={displayName} />}
            title={displayName}
            end={<TickBox ticked={chosen.includes(id)} meaning="chosen" />}
            onPress={() => setChosen(xor(chosen, [id]))}
          />
        ))}
      </Section>
      {chosen.length > 0 && (
        <Button
          label={t("copy.toChosen", { count: chosen.length })}
          icon="copy"
          tone="blue"
          onPress={() => copy.run({ ids: chosen })}
        />
      )}
      {asking && (
        <Sheet
          title={t("copy.photosQuestion", { name: owner.account.displayName })}
          onClose={() => setAsking(null)}
        >
          <Text variant="body">
            {t("copy.photosHint", { name: owner.account.displayName })}
          </Text>
          <Button
            label={t("copy.withoutPhotos")}
            icon="copy"
            tone="blue"
            onPress={() => copy.run({ ids: asking, withPhotos: false })}
          />
          <Button
            label={t("copy.withPhotos")}
            icon="gallery"
            onPress={() => copy.run({ ids: asking, withPhotos: true })}
          />
        </Sheet>
      )}
    </Page>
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
            <CopyForm routine={routine} onDone={navigation.goBack} />
          : <Gone />
        }
      </Loaded>
    </OwnerScreen>
  );
}
