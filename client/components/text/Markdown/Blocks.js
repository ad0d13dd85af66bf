import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../constants/theme";
import AppText from "../AppText";
import { inline, isComment } from "./inline";
import Table from "./Table";

const UNSEEN = ["space", "def", "checkbox"];

const markerOf = (list, index) => {
  const { task, checked } = list.items[index];
  if (task) return checked ? "☑" : "☐";
  return list.ordered ? `${list.start + index}.` : "•";
};

const MarkdownList = ({ list, topDepth }) => (
  <View role="list" style={styles.tight}>
    {list.items.map((item, index) => (
      <View key={index} role="listitem" style={styles.item}>
        <AppText tone="muted" aria-hidden={!list.ordered && !item.task} style={styles.marker}>
          {markerOf(list, index)}
        </AppText>
        <Blocks tokens={item.tokens} topDepth={topDepth} style={[styles.tight, styles.itemBody]} />
      </View>
    ))}
  </View>
);

const Block = ({ token, topDepth, isFirst }) => {
  switch (token.type) {
    case "heading": {
      // The screen's title is level 1, so a text's largest heading is level 2, however many # it has.
      const isTop = token.depth <= topDepth;
      return (
        <AppText
          variant={isTop ? "heading" : "button"}
          role="heading"
          aria-level={isTop ? 2 : 3}
          style={!isFirst && styles.heading}
        >
          {inline(token.tokens)}
        </AppText>
      );
    }
    case "list":
      return <MarkdownList list={token} topDepth={topDepth} />;
    case "blockquote":
      return <Blocks tokens={token.tokens} topDepth={topDepth} style={styles.quote} />;
    case "table":
      return <Table header={token.header} rows={token.rows} />;
    case "hr":
      return <View style={styles.rule} />;
    case "code":
    case "html":
      return (
        <AppText variant="small" style={styles.typed}>
          {token.text.trim()}
        </AppText>
      );
    default:
      return <AppText>{inline(token.tokens ?? [token])}</AppText>;
  }
};

const Blocks = ({ tokens, topDepth, style, testID }) => (
  <View style={[styles.blocks, style]} testID={testID}>
    {tokens
      .filter((token) => !UNSEEN.includes(token.type) && !isComment(token))
      .map((token, index) => (
        <Block key={index} token={token} topDepth={topDepth} isFirst={index === 0} />
      ))}
  </View>
);

const styles = StyleSheet.create({
  blocks: { gap: space.md },
  tight: { gap: 6 },
  heading: { marginTop: space.sm },
  item: { flexDirection: "row", gap: space.sm },
  marker: { minWidth: space.md, flexShrink: 0, fontVariant: ["tabular-nums"] },
  itemBody: { flex: 1 },
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: colors.outline },
  rule: { height: 1, marginVertical: space.xs, backgroundColor: colors.hairline },
  typed: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.raised },
});

export default Blocks;
