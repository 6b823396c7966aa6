import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/actions";
import { Button } from "./Button";
import { Inline } from "./Layout";

type Props = { name: string; page: () => Promise<string> };

export function PaperButtons({ name, page }: Props): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices();
  const print = useAction(async () => documents.print(await page()));
  const share = useAction(async () => documents.sharePage(name, await page()));
  return (
    <Inline gap="md" wrap>
      <Button
        label={t("paper.print")}
        icon="print"
        isBusy={print.isBusy}
        style={styles.half}
        onPress={print.run}
      />
      <Button
        label={t("paper.share")}
        icon="share"
        isBusy={share.isBusy}
        style={styles.half}
        onPress={share.run}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
