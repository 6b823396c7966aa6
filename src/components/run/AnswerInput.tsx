import type { Question } from "@picture-steps/core/records";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, size, space } from "@/constants/theme";
import { useHasLargeText, useIsLandscape, useIsLow } from "@/hooks/layout";
import { usePalette } from "@/utils/use-palette";
import { Input } from "../form/Input";
import { Icon } from "../Icon";
import { Column, Inline } from "../Layout";
import { ListenButton } from "../ListenButton";
import { Thumbnail } from "../pictures/Picture";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

type TileProps = PropsWithChildren<{
  label: string;
  isChosen: boolean;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}>;

function Tile({
  label,
  isChosen,
  style,
  onPress,
  children,
}: TileProps): ReactNode {
  const palette = usePalette();
  const colors =
    isChosen ?
      { backgroundColor: palette.amber, borderColor: palette.amberEdge }
    : { backgroundColor: palette.card, borderColor: palette.edge };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      style={[styles.tile, colors, style]}
      onPress={onPress}
    >
      {children}
      <Text
        variant="heading"
        color={isChosen ? "onAmber" : "ink"}
        style={styles.label}
      >
        {label}
      </Text>
      {isChosen && (
        <View style={styles.tick}>
          <Icon name="done" color="onAmber" />
        </View>
      )}
    </Touchable>
  );
}

type Props = {
  question: Question;
  value?: string;
  onChange: (value: string) => void;
};

export function AnswerInput({
  question,
  value = "",
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const minHeight = useIsLandscape() ? 128 : 160;
  const hasLargeText = useHasLargeText();
  const isLow = useIsLow();
  if (question.type === "text") {
    return (
      <Input
        multiline
        label={t("survey.yourAnswer")}
        placeholder={t("survey.yourAnswer")}
        value={value}
        style={styles.text}
        onChangeText={onChange}
      />
    );
  }
  if (question.type === "yesno") {
    return (
      <Inline gap="lg" role="radiogroup" aria-label={question.prompt}>
        {(["yes", "no"] as const).map((answer) => (
          <Tile
            key={answer}
            label={t(`survey.${answer}`)}
            isChosen={value === answer}
            style={[styles.thumb, { minHeight }]}
            onPress={() => onChange(answer)}
          >
            <Icon
              name={answer}
              size={64}
              color={value === answer ? "onAmber" : "ink"}
            />
          </Tile>
        ))}
      </Inline>
    );
  }
  return (
    <Column
      gap={isLow ? "sm" : "md"}
      role="radiogroup"
      aria-label={question.prompt}
    >
      {question.options.map((option, index) => {
        const pictureId = question.optionPictureIds?.[index];
        return (
          <Inline key={index} style={styles.line}>
            <Tile
              label={option}
              isChosen={value === option}
              style={[styles.option, hasLargeText && styles.stacked]}
              onPress={() => onChange(option)}
            >
              {pictureId ?
                <View style={styles.picture}>
                  <Thumbnail id={pictureId} side={isLow ? 44 : undefined} />
                </View>
              : <View />}
            </Tile>
            <View style={styles.listen}>
              <ListenButton text={option} subject={option} />
            </View>
          </Inline>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  thumb: { justifyContent: "center" },
  option: {
    minHeight: size.runnerButton,
    flexDirection: "row",
    paddingRight: space.xxl,
  },
  stacked: {
    flexDirection: "column",
    alignItems: "flex-start",
    paddingRight: space.sm,
  },
  line: { alignItems: "stretch" },
  picture: { alignSelf: "flex-start" },
  label: { flexShrink: 1 },
  // Beside a long option it stays at the start.
  listen: { maxHeight: 84, justifyContent: "center" },
  tick: { position: "absolute", top: space.sm, right: space.sm },
  text: { minHeight: 140 },
});
