import { limits } from "@picture-steps/core/limits";
import { questionTypes } from "@picture-steps/core/records";
import type { ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { size } from "@/constants/theme";
import type { RecordEditor } from "@/hooks/editor";
import { blankOption, type SurveyValues } from "@/hooks/survey-form";
import { Button, IconButton } from "../Button";
import { Field } from "../form/Field";
import { OrderedCard, type Ordering } from "../form/OrderedCard";
import { Segments } from "../form/Segments";
import { TextField } from "../form/TextField";
import { Column, Inline } from "../Layout";
import { BesidePicture } from "../pictures/BesidePicture";
import { PictureButton } from "../pictures/PictureButton";
import { Text } from "../Text";

type Props = { editor: RecordEditor<SurveyValues>; index: number };

function Options({
  editor: { form, setPictureTarget },
  index,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { control, formState } = form;
  const name = `questions.${index}.options` as const;
  const { fields, append, remove } = useFieldArray({ control, name });
  const options = useWatch({ control, name });
  const error = formState.errors.questions?.[index]?.options;
  return (
    <Field
      label={t("surveyBuilder.options")}
      error={error?.root?.message ?? error?.message}
    >
      {fields.map(({ id }, option) => {
        const label = t("surveyBuilder.option", {
          number: option + 1,
          question: index + 1,
        });
        return (
          <Inline key={id}>
            <Column fill>
              <BesidePicture
                picture={
                  <PictureButton
                    id={options?.[option]?.pictureId ?? null}
                    side={size.button}
                    name={label}
                    onPress={() =>
                      setPictureTarget(`${name}.${option}.pictureId`)
                    }
                  />
                }
              >
                <TextField
                  hideLabel
                  control={control}
                  name={`${name}.${option}.text`}
                  label={label}
                  placeholder={t("surveyBuilder.optionHint", {
                    number: option + 1,
                  })}
                />
              </BesidePicture>
            </Column>
            {fields.length > 2 && (
              <IconButton
                label={t("form.remove", { name: label })}
                icon="close"
                onPress={() => remove(option)}
              />
            )}
          </Inline>
        );
      })}
      {fields.length < limits.options && (
        <Button
          label={t("surveyBuilder.addOption")}
          icon="add"
          onPress={() => append(blankOption)}
        />
      )}
    </Field>
  );
}

export function QuestionCard({
  editor,
  ...ordering
}: Props & Ordering): ReactNode {
  const { t } = useTranslation();
  const { index } = ordering;
  const { control, setValue } = editor.form;
  const type = useWatch({ control, name: `questions.${index}.type` });
  const name = t("surveyBuilder.question", { number: index + 1 });
  return (
    <OrderedCard
      {...ordering}
      name={name}
      heading={
        <Text variant="label" color="inkSoft">
          {name}
        </Text>
      }
    >
      <TextField
        multiline
        hideLabel
        control={control}
        name={`questions.${index}.prompt`}
        label={name}
        placeholder={t("surveyBuilder.promptHint")}
      />
      <Segments
        label={t("surveyBuilder.typeOf", { name })}
        options={questionTypes.map((value) => ({
          value,
          label: t(`surveyBuilder.${value}`),
        }))}
        chosen={type}
        onPress={(value) => setValue(`questions.${index}.type`, value)}
      />
      {type === "choice" && <Options editor={editor} index={index} />}
    </OrderedCard>
  );
}
