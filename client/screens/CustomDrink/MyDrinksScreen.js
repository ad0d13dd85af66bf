import { INGREDIENT_MAX, qualityOf } from "@drinking-habit/core/drinks/quality";
import {
  Button,
  Card,
  DrinkPicture,
  EmptyState,
  Icon,
  ListRow,
  Note,
  QualityBadge,
  Screen,
} from "../../components";
import { useDrinks } from "../../state/drinks";
import { useLocale } from "../../state/locale";
import useCustomDrinkActions from "./useCustomDrinkActions";

const DrinkRow = ({ drink, action, ...row }) => {
  const { t, format } = useLocale();
  const contents = [
    ...Object.keys(INGREDIENT_MAX)
      .filter((field) => drink[field] > 0)
      .map((field) => t.custom.holds[field](format.number(drink[field], 2))),
    ...(drink.sweetener ? [t.custom.fieldName.sweetener] : []),
  ];
  return (
    <ListRow
      title={drink.name}
      subtitle={contents.join(" · ")}
      label={[drink.name, ...contents, action].join(", ")}
      leading={<DrinkPicture drink={drink} />}
      {...row}
    />
  );
};

const MyDrinksScreen = ({ navigation }) => {
  const { t } = useLocale();
  const { customDrinks, archivedDrinks } = useDrinks();
  const { bringBack } = useCustomDrinkActions();
  const openForm = (params) => navigation.push("CustomDrink", params);

  return (
    <Screen
      title={t.custom.myDrinks}
      footer={<Button icon="plus" label={t.custom.create} onPress={openForm} testID="new-custom-drink" />}
    >
      {customDrinks.length === 0 ? (
        <EmptyState icon="coffee" title={t.custom.noDrinks} message={t.custom.noDrinksHint} />
      ) : (
        <Card flush>
          {customDrinks.map((drink, index) => (
            <DrinkRow
              key={drink.id}
              drink={drink}
              divided={index > 0}
              action={`${t.quality.name[qualityOf(drink)]}, ${t.custom.edit}`}
              trailing={<QualityBadge quality={qualityOf(drink)} />}
              onPress={() => openForm({ drink })}
              testID="my-drink"
            />
          ))}
        </Card>
      )}
      {archivedDrinks.length > 0 && (
        <Card flush title={t.custom.archivedDrinks}>
          <Note>{t.custom.bringBackHint}</Note>
          {archivedDrinks.map((drink, index) => (
            <DrinkRow
              key={drink.id}
              drink={drink}
              divided={index > 0}
              action={t.custom.bringBack}
              trailing={<Icon name="rotate-ccw" tone="accentLight" />}
              onPress={() => bringBack(drink)}
              testID="archived-drink"
            />
          ))}
        </Card>
      )}
      {customDrinks.length + archivedDrinks.length > 0 && <Note centred>{t.custom.allPer100}</Note>}
    </Screen>
  );
};

export default MyDrinksScreen;
