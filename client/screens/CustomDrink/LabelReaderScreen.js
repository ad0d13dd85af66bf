import { readLabel } from "@drinking-habit/core/drinks/label/readLabel";
import { LABEL_TEXT_MAX } from "@drinking-habit/core/limits";
import { readDecimal } from "@drinking-habit/core/numbers";
import { INGREDIENT_MAX } from "@drinking-habit/core/drinks/quality";
import { useMemo, useState } from "react";
import { AppText, Card, Choices, Field } from "../../components";
import { useLocale } from "../../state/locale";
import FigureField from "./components/FigureField";
import HelperScreen from "./components/HelperScreen";
import LabelFindings from "./components/LabelFindings";
import { formOf } from "./formOf";

const FIGURES = Object.keys(INGREDIENT_MAX);

const LabelReaderScreen = () => {
  const { t, format } = useLocale();
  const [text, setText] = useState("");
  const [answers, setAnswers] = useState({});
  const outcome = useMemo(() => (text.trim() === "" ? null : readLabel(text)), [text]);
  const reading = outcome?.error ? null : outcome;

  const asked = reading ? FIGURES.filter((field) => reading[field].value === null) : [];
  const answerTo = (field) => readDecimal(answers[field] ?? "", { max: INGREDIENT_MAX[field] });
  const sweetener = reading?.sweetener ?? answers.sweetener;
  const figureOf = (field) => reading[field].value ?? answerTo(field).value ?? null;

  // A figure that is still missing stays blank in the form, which asks for it again.
  const fields =
    reading && sweetener !== undefined
      ? formOf({ ...Object.fromEntries(FIGURES.map((field) => [field, figureOf(field)])), sweetener }, format)
      : null;

  return (
    <HelperScreen
      title={t.custom.helper.label}
      intro={t.custom.labelIntro}
      hasInput={text !== ""}
      fields={fields}
    >
      <Field
        multiline
        label={t.custom.labelText}
        placeholder={t.custom.labelExample}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        error={outcome?.error && t.custom.labelTooLong(format.number(LABEL_TEXT_MAX))}
        testID="label-text"
      />
      {reading && <LabelFindings reading={reading} />}
      {reading && (asked.length > 0 || reading.sweetener === null) && (
        <Card title={t.custom.stillNeeded} testID="label-questions">
          {asked.map((field) => (
            <FigureField
              key={field}
              label={t.custom.field[field]}
              hint={t.custom.askedBecause[reading[field].reason]}
              value={answers[field] ?? ""}
              onChangeText={(answer) => setAnswers({ ...answers, [field]: answer })}
              error={answers[field] && answerTo(field).error}
              max={INGREDIENT_MAX[field]}
              testID={`label-${field}`}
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
                onChange={(answer) => setAnswers({ ...answers, sweetener: answer })}
              />
            </>
          )}
        </Card>
      )}
    </HelperScreen>
  );
};

export default LabelReaderScreen;
