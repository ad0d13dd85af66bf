import { whyFound } from "@drinking-habit/core/learning/glossary";
import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  ChipBar,
  EmptyState,
  ListRow,
  MissingContent,
  ResultList,
  ReviewNote,
  SearchField,
} from "../../../components";
import { space } from "../../../constants/theme";
import { useGlossary } from "../../../state/knowledge";
import { useLocale } from "../../../state/locale";

const ALL = "all";

const KeywordRow = memo(function KeywordRow({ keyword, query }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { id, term } = keyword;
  const { alias, excerpt } = whyFound(keyword, query);
  return (
    <ListRow
      divided
      title={term}
      subtitle={alias ? t.log.alsoCalled(alias) : excerpt}
      onPress={() => navigation.navigate("Keyword", { id })}
      style={styles.inset}
      testID="glossary-row"
    />
  );
});

const renderRow = (row) => <KeywordRow {...row} />;

const NoMatch = () => {
  const { t } = useLocale();
  return (
    <View role="status" style={styles.inset}>
      <EmptyState icon="search" title={t.knowledge.noMatch} message={t.knowledge.noMatchHint} />
    </View>
  );
};

const Keywords = ({ keywords, query }) => {
  const rows = useMemo(() => keywords.map((keyword) => ({ keyword, query })), [keywords, query]);
  return (
    <ResultList rows={rows} renderRow={renderRow}>
      {rows.length === 0 && <NoMatch />}
      <ReviewNote style={styles.note} />
    </ResultList>
  );
};

/** The A–Z: search, the letter index and the keywords. */
const Glossary = () => {
  const { t } = useLocale();
  const { keywords, letters, search } = useGlossary();
  const [query, setQuery] = useState("");
  const [chosenLetter, setChosenLetter] = useState(ALL);
  const wanted = query.trim();
  // Another language has other letters.
  const letter = wanted || !letters.includes(chosenLetter) ? ALL : chosenLetter;

  const index = useMemo(() => [ALL, ...letters], [letters]);
  const shown = useMemo(() => {
    if (wanted) return search(wanted);
    return letter === ALL ? keywords : keywords.filter((keyword) => keyword.letter === letter);
  }, [wanted, letter, keywords, search]);

  const chooseLetter = useCallback((choice) => {
    setQuery("");
    setChosenLetter(choice);
  }, []);

  if (keywords.length === 0) return <MissingContent />;

  return (
    <View style={styles.glossary}>
      <SearchField
        label={t.knowledge.search}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
        testID="glossary-search"
      />
      <ChipBar
        label={t.knowledge.letters}
        values={index}
        labels={t.knowledge.letterNames}
        value={letter}
        onChange={chooseLetter}
        chipTestID="glossary-letter"
      />
      <Keywords keywords={shown} query={wanted} />
    </View>
  );
};

const styles = StyleSheet.create({
  glossary: { flex: 1, overflow: "hidden" },
  search: { marginHorizontal: space.lg, marginTop: space.xs },
  inset: { marginHorizontal: space.lg },
  note: { padding: space.lg, paddingBottom: 40 },
});

export default Glossary;
