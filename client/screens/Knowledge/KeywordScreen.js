import { AppText, Card, ListRow, Markdown, MissingContent, ReviewNote, Screen } from "../../components";
import { useContent } from "../../state/content";
import { useLocale } from "../../state/locale";

const KeywordScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const { glossary } = useContent();
  const find = (wantedId) => glossary.find(({ id }) => id === wantedId);
  const keyword = find(route.params.id);
  const related = keyword?.relatedIds.map(find).filter(Boolean) ?? [];

  return (
    <Screen title={t.knowledge.glossary}>
      {keyword ? (
        <>
          <AppText variant="title" aria-level={2} testID="keyword-term">
            {keyword.term}
          </AppText>
          <Markdown text={keyword.body} />
        </>
      ) : (
        <MissingContent />
      )}
      {related.length > 0 && (
        <Card flush title={t.knowledge.related}>
          {related.map(({ id, term }) => (
            <ListRow
              key={id}
              divided
              title={term}
              onPress={() => navigation.push("Keyword", { id })}
              testID="related-keyword"
            />
          ))}
        </Card>
      )}
      <ReviewNote />
    </Screen>
  );
};

export default KeywordScreen;
