import { PERIOD_DAYS, periodEnding } from "@drinking-habit/core/log/statistics";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Choices, Screen } from "../../components";
import List from "../../components/layout/List";
import { space } from "../../constants/theme";
import useParamChange from "../../hooks/useParamChange";
import { useToday } from "../../state/clock";
import { useContent } from "../../state/content";
import { useDrinks } from "../../state/drinks";
import { useHistory } from "../../state/history";
import { useLocale } from "../../state/locale";
import PeriodPager from "./components/PeriodPager";
import { rowsOf } from "./rowsOf";

const VIEW_IDS = { day: "view-day", week: "view-week", fourWeeks: "view-four-weeks" };

const keyOf = (row) => row.key;
const typeOf = (row) => row.type;
const renderRow = ({ item: { Part, props, isCard } }) => (
  <View style={isCard ? styles.card : styles.line}>
    <Part {...props} />
  </View>
);

/** Param: `showsToday` returns to today's day view. */
const LogbookScreen = ({ route }) => {
  const { t } = useLocale();
  const today = useToday();
  const { catalogue } = useDrinks();
  const { references } = useContent();
  const list = useRef(null);
  // A null last day follows today across midnight.
  const [{ view, lastDay }, setChoice] = useState({ view: "day", lastDay: null });

  useParamChange(route.params, () => setChoice({ view: "day", lastDay: null }));

  const period = useMemo(() => periodEnding(lastDay ?? today, PERIOD_DAYS[view]), [lastDay, today, view]);
  const history = useHistory(period);
  const onOpenDay = useCallback((day) => setChoice({ view: "day", lastDay: day }), []);
  const rows = useMemo(
    () => (history ? rowsOf({ history, catalogue, references, onOpenDay }) : []),
    [history, catalogue, references, onOpenDay],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [history?.period]);

  const pager = (
    <View style={styles.pager}>
      <PeriodPager
        period={period}
        earliestDay={history?.firstDay}
        onChange={(day) => setChoice({ view, lastDay: day })}
      />
    </View>
  );

  return (
    <Screen isTab title={t.common.tabs.Logbook} scrolls={false}>
      <View style={styles.views}>
        <Choices
          label={t.logbook.period}
          options={Object.entries(VIEW_IDS).map(([value, testID]) => ({
            value,
            testID,
            label: t.logbook.view[value],
          }))}
          value={view}
          onChange={(value) => setChoice({ view: value, lastDay: null })}
        />
      </View>
      {history && (
        <List
          // With the day view's row heights, the list would draw many cards that are out of view.
          key={history.period?.length === 1}
          ref={list}
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={typeOf}
          ListHeaderComponent={pager}
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  pager: { paddingHorizontal: space.lg, marginBottom: -space.xs },
  content: { paddingBottom: 40 },
  card: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: { paddingHorizontal: space.xl },
});

export default LogbookScreen;
