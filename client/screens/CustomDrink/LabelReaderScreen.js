import { LABEL_ML, readAnswer, WATER_PARTS_MAX } from "@drinking-habit/core/drinks/label/answers";
import { readLabel } from "@drinking-habit/core/drinks/label/readLabel";
import { INGREDIENT_MAX } from "@drinking-habit/core/drinks/quality";
import { LABEL_TEXT_MAX } from "@drinking-habit/core/limits";
import { useMemo, useState } from "react";
import { AppText, Card, Choices, Field, QualityVerdict } from "../../components";
import { useLocale } from "../../state/locale";
import FigureField from "./components/FigureField";
import HelperScreen from "./components/HelperScreen";
import LabelFindings from "./components/LabelFindings";
import MillilitreField from "./components/MillilitreField";
import { figuresOf } from "./formOf";

const INGREDIENTS = Object.keys(INGREDIENT_MAX);

const Question = ({ ingredient, figure: { reason, amount }, ...input }) => {
  const { t, format } = useLocale();
  const hint = t.custom.askedBecause[reason];
  if (reason === "volumeMissing") {
    const label = t.custom.volumeQuestion(t.custom.holds[ingredient](format.typed(amount)));
    return <MillilitreField label={label} hint={hint} range={LABEL_ML} {...input} />;
  }
  if (reason === "toBeMixed") {
    const error = input.error && t.custom.waterError(WATER_PARTS_MAX);
    return <Field numeric label={t.custom.waterQuestion} hint={hint} {...input} error={error} />;
  }
  return <FigureField ingredient={ingredient} label={t.custom.field[ingredient]} hint={hint} {...input} />;
};

const LabelReaderScreen = () => {
  const { t, format } = useLocale();
  // The answers belong to the text, and go when it changes.
  const [{ text, ...answers }, setInput] = useState({ text: "" });
  const answer = (question, value) => setInput({ text, ...answers, [question]: value });
  const outcome = useMemo(() => (text.trim() === "" ? null : readLabel(text)), [text]);
  const reading = outcome?.error ? null : outcome;
  const tooLong = outcome?.error && t.custom.labelTooLong(format.number(LABEL_TEXT_MAX));

  // One answer about the water settles every figure of a syrup.
  const questionOf = (field) => (reading[field].reason === "toBeMixed" ? "water" : field);
  const answerTo = (field) => readAnswer(answers[questionOf(field)] ?? "", field, reading[field]);
  const open = reading ? INGREDIENTS.filter((field) => reading[field].value === null) : [];
  const questions = new Map(open.map((field) => [questionOf(field), field]));
  const values = reading && {
    ...Object.fromEntries(
      INGREDIENTS.map((field) => [field, reading[field].value ?? answerTo(field).value ?? null]),
    ),
    sweetener: reading.sweetener ?? answers.sweetener ?? null,
  };

  return (
    <HelperScreen
      title={t.custom.helper.label}
      intro={t.custom.labelIntro}
      hasInput={text !== ""}
      // An open figure stays blank in the form, which asks again. Its sweetener switch cannot stay blank.
      missing={
        reading ? values.sweetener === null && t.custom.sweetenerMissing : tooLong || t.custom.labelMissing
      }
      getFields={() => figuresOf(values, format)}
    >
      <Field
        multiline
        label={t.custom.labelText}
        placeholder={t.custom.labelExample}
        value={text}
        onChangeText={(changed) => setInput({ text: changed })}
        autoCorrect={false}
        error={tooLong}
        testID="label-text"
      />
      {reading && <LabelFindings reading={reading} values={values} />}
      {reading && (open.length > 0 || reading.sweetener === null) && (
        <Card title={t.custom.stillNeeded} testID="label-questions">
          {Array.from(questions, ([question, field]) => (
            <Question
              key={question}
              ingredient={field}
              figure={reading[field]}
              value={answers[question] ?? ""}
              onChangeText={(value) => answer(question, value)}
              error={answers[question] ? answerTo(field).error : undefined}
              testID={`label-${question}`}
            />
          ))}
          {reading.sweetener === null && (
            <>
              <AppText variant="label">{t.custom.sweetenerQuestion}</AppText>
              <Choices
                label={t.custom.sweetenerQuestion}
                options={[
                  { value: true, label: t.common.yes },
                  { value: false, label: t.common.no, testID: "label-no-sweetener" },
                ]}
                value={answers.sweetener}
                onChange={(value) => answer("sweetener", value)}
              />
            </>
          )}
        </Card>
      )}
      {reading && !Object.values(values).includes(null) && (
        <QualityVerdict drink={values} testID="label-class" />
      )}
    </HelperScreen>
  );
};

export default LabelReaderScreen;
