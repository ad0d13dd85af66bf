import { shortName } from "@drinking-habit/core/drinks/customDrink";
import { AMOUNT_ML } from "@drinking-habit/core/limits";
import { extraPart, EXTRAS, mixOf } from "@drinking-habit/core/drinks/mix";
import { readMillilitres } from "@drinking-habit/core/numbers";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Card, IconButton, QualityVerdict, Row } from "../../components";
import useParamChange from "../../hooks/useParamChange";
import { useLocale } from "../../state/locale";
import HelperScreen from "./components/HelperScreen";
import MillilitreField from "./components/MillilitreField";
import Stepper from "./components/Stepper";
import { formOf } from "./formOf";

const PART_ML = { min: 1, max: AMOUNT_ML.max };

const MixScreen = ({ navigation, route }) => {
  const { t, format } = useLocale();
  const [parts, setParts] = useState([]);
  const [extras, setExtras] = useState({});
  const picked = route.params?.picked;

  useParamChange(picked, () =>
    setParts([...parts, { drink: picked, text: String(picked.servingMl ?? AMOUNT_ML.default) }]),
  );

  const amounts = parts.map(({ text }) => readMillilitres(text, PART_ML));
  const isComplete = parts.length > 0 && amounts.every(({ error }) => !error);
  const mix =
    isComplete &&
    mixOf([
      ...parts.map(({ drink }, index) => ({ drink, amountMl: amounts[index].value })),
      ...Object.entries(extras).map(([extra, count]) => extraPart(extra, count)),
    ]);
  const name = [
    ...parts.map(({ drink }) => drink.name),
    ...Object.keys(extras)
      .filter((extra) => extras[extra] > 0)
      .map((extra) => t.custom.extra[extra].name),
  ].join(" + ");

  return (
    <HelperScreen
      title={t.custom.helper.mix}
      intro={t.custom.mixIntro}
      hasInput={parts.length > 0}
      missing={!mix && t.custom.mixMissing}
      getFields={() => formOf({ ...mix, name: shortName(name) }, format)}
    >
      <Card>
        {parts.map((part, index) => (
          <Row key={index} gap="xs">
            <MillilitreField
              label={t.custom.partAmount(part.drink.name)}
              value={part.text}
              onChangeText={(text) =>
                setParts(parts.map((other) => (other === part ? { ...part, text } : other)))
              }
              error={amounts[index].error}
              range={PART_ML}
              style={styles.amount}
              testID="mix-amount"
            />
            <IconButton
              icon="trash-2"
              tone="muted"
              label={t.custom.removePart(part.drink.name)}
              onPress={() => setParts(parts.filter((other) => other !== part))}
              style={styles.remove}
            />
          </Row>
        ))}
        <Button
          kind="secondary"
          icon="plus"
          label={t.custom.addPart}
          onPress={() => navigation.navigate("PickDrink", { returnTo: "Mix" })}
          testID="mix-add"
        />
      </Card>
      {mix && <QualityVerdict drink={mix} testID="mix-class" />}
      <Card title={t.custom.extras}>
        {Object.keys(EXTRAS).map((extra) => (
          <Stepper
            key={extra}
            label={t.custom.extra[extra].name}
            description={t.custom.extra[extra].measure}
            value={extras[extra] ?? 0}
            onChange={(count) => setExtras({ ...extras, [extra]: count })}
            testID={`mix-more-${extra}`}
          />
        ))}
      </Card>
    </HelperScreen>
  );
};

const styles = StyleSheet.create({ amount: { flex: 1 }, remove: { alignSelf: "flex-end", marginBottom: 2 } });

export default MixScreen;
