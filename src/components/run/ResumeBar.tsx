import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, size, space } from "@/constants/theme";
import { occurrenceOfRun } from "@/db/runs";
import { useBarTextGrowth } from "@/hooks/layout";
import { useRunInProgress } from "@/hooks/runs";
import { usePalette } from "@/utils/use-palette";
import { Icon } from "../Icon";
import { Thumbnail } from "../pictures/Picture";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

export function ResumeBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const found = useRunInProgress();
  const growth = useBarTextGrowth();
  if (!found) return null;
  const { run, title, steps, index, pictureId } = found;
  const where = t("run.stepOf", { number: index + 1, total: steps.length });
  const request = {
    ownerId: run.ownerId,
    instructionId: run.instructionId,
    occurrence: occurrenceOfRun(run) ?? undefined,
  };
  return (
    <View style={styles.margin}>
      <Touchable
        aria-label={t("run.resume", { title, where })}
        style={[styles.bar, { backgroundColor: palette.blue }]}
        onPress={() => navigation.navigate("Runner", request)}
      >
        <Thumbnail id={pictureId} fallback="steps" side={size.target} />
        <View style={styles.words}>
          <Text
            variant="action"
            color="onBlue"
            numberOfLines={1}
            maxFontSizeMultiplier={growth}
          >
            {title}
          </Text>
          <Text color="onBlue" maxFontSizeMultiplier={growth}>
            {where}
          </Text>
        </View>
        <Icon name="start" color="onBlue" size={24} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    padding: space.xs,
  },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.sm,
    paddingRight: space.lg,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
