import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { Loaded } from "@/components/Loaded";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { usePictureCredits } from "@/hooks/pictures";

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("credits.title")}>
      <Loaded query={usePictureCredits()}>
        {(credits) => (
          <Page>
            <Text variant="body">{t("credits.intro")}</Text>
            {[...credits, t("credits.icons")].map((credit) => (
              <Card key={credit}>
                <Text selectable>{credit}</Text>
              </Card>
            ))}
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
