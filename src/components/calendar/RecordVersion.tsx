import { isEqual } from "es-toolkit";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { size, space } from "@/constants/theme";
import {
  useRecordLines,
  type AnyRecord,
  type Line,
} from "@/hooks/record-lines";
import { usePalette } from "@/utils/use-palette";
import { Card } from "../Card";
import { Column, Inline } from "../Layout";
import { Thumbnail } from "../pictures/Picture";
import { Text } from "../Text";

function VersionLine({
  text,
  pictureId,
  isTitle,
  differs,
}: Line & { differs: boolean }): ReactNode {
  const { amberWash, amberEdge } = usePalette();
  return (
    <Inline
      gap="md"
      style={
        differs && [
          styles.marked,
          { backgroundColor: amberWash, borderColor: amberEdge },
        ]
      }
    >
      {pictureId && <Thumbnail id={pictureId} side={size.target} />}
      <Text variant={isTitle ? "title" : "detail"} style={styles.words}>
        {text}
      </Text>
    </Inline>
  );
}

type Props = PropsWithChildren<{
  label: string;
  record: AnyRecord;
  rival?: AnyRecord;
}>;

/** One version of a record. Children are its buttons. */
export function RecordVersion({
  label,
  record,
  rival,
  children,
}: Props): ReactNode {
  const linesOf = useRecordLines();
  const rivalLines = linesOf(rival ?? record);
  return (
    <Card role="group" aria-label={label}>
      <Text variant="label" color="inkSoft">
        {label}
      </Text>
      <Column gap="xs">
        {linesOf(record).map((line, index) => (
          <VersionLine
            key={index}
            {...line}
            differs={!rivalLines.some((other) => isEqual(other, line))}
          />
        ))}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  marked: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderLeftWidth: 4,
  },
  words: { flex: 1 },
});
