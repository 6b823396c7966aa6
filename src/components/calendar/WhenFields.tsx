import type { ReactNode } from "react";
import type { FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "../form/DateTimeField";
import type { Bound } from "../form/TextField";
import { Inline } from "../Layout";

export function WhenFields<T extends { date: string; time: string }>({
  control,
  repeats,
}: Pick<Bound<T>, "control"> & { repeats?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline gap="md" wrap>
      {(["date", "time"] as const).map((part) => (
        <DateTimeField
          key={part}
          control={control}
          name={part as FieldPath<T>}
          mode={part}
          label={t(
            `eventEditor.${repeats && part === "date" ? "startDate" : part}`
          )}
        />
      ))}
    </Inline>
  );
}
