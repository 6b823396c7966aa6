import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useHasLargeText, useIsLandscape, useIsLow } from "@/hooks/layout";
import { Inline } from "../Layout";
import { ListenButton } from "../ListenButton";
import { Text } from "../Text";

/** A longer text gets smaller type, to leave its picture and timer room. */
export function Words({ text }: { text: string }): ReactNode {
  const isLong = text.length > (useIsLow() ? 30 : 80);
  return (
    <Text variant={isLong ? "heading" : "step"} centered>
      {text}
    </Text>
  );
}

type PromptProps = { text: string; spoken: string; subject: string };

/** A question. On a small phone it keeps low, so that the first answer is not the only one in sight. */
export function Prompt({ text, spoken, subject }: PromptProps): ReactNode {
  const isLow = useIsLow();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  return isLow && !isLandscape && !hasLargeText ?
      <Inline style={styles.row}>
        <Text variant="heading" style={styles.words}>
          {text}
        </Text>
        <ListenButton text={spoken} subject={subject} />
      </Inline>
    : <>
        <Words text={text} />
        <ListenButton text={spoken} />
      </>;
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  words: { flex: 1, alignSelf: "center" },
});
