import { useNavigation } from "@react-navigation/native";
import { overlays } from "@/context/overlays";
import { usePlanner } from "@/context/planner";
import { useSessionActions } from "@/context/session";
import { countAllUnsent } from "@/db/accounts";
import { t } from "@/i18n/i18n";
import { calls } from "@/services/api/calls";
import { asSentences } from "@/utils/words";
import { useAction, type Action } from "./actions";

type Person = { id: string; displayName: string };

export function useSignOut(): Action {
  const { database, state } = usePlanner();
  const { signOut } = useSessionActions();
  return useAction(async () => {
    const count = await database.read(countAllUnsent);
    const isSure = await overlays.confirm({
      icon: "signOut",
      tone: count > 0 ? "red" : "amber",
      title: t("settings.signOutQuestion"),
      message: asSentences(
        count > 0 && t("settings.signOutUnsent", { count }),
        t("settings.signOutEffect"),
        state.getState().account.email === null &&
          t("settings.signOutNeedsCode")
      ),
      accept: { label: t("settings.signOut"), icon: "signOut" },
    });
    if (isSure) await signOut();
  });
}

export function useEndLink(): Action<Person> {
  const navigation = useNavigation();
  const { call, sync, idle, state } = usePlanner();
  return useAction(async ({ id, displayName: name }) => {
    const isClient = state
      .getState()
      .clients.some((client) => client.id === id);
    const isSure = await overlays.confirm({
      icon: "unlink",
      tone: "red",
      title: t("links.endQuestion", { name }),
      message: t(isClient ? "links.endWithClient" : "links.endWithSupporter", {
        name,
      }),
      accept: { label: t("links.end"), icon: "unlink" },
    });
    if (!isSure) return;
    // Edits and photos that are still unsent would go with the link.
    await sync().then(idle);
    await call(calls.unlink(id));
    if (isClient && navigation.isFocused()) navigation.goBack();
    await sync();
  });
}

export function useExport(): Action<Person> {
  const { call, sync, idle, services } = usePlanner();
  return useAction(async ({ id, displayName: name }) => {
    await sync().then(idle);
    await services.documents.shareFile({
      name: `${t("settings.exportName", { name })}.zip`,
      mimeType: "application/zip",
      content: await call(calls.exportAccount(id)),
    });
  });
}
