import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radius, size, space } from "../../../constants/theme";
import { useTextScale } from "../../../device/textScale";
import AppText from "../AppText";
import { inline } from "./inline";

const COLUMN_WIDTH_MIN = 104;

const Grid = ({ header, rows }) => (
  <View role="table" style={styles.frame}>
    {[header, ...rows].map((cells, row) => (
      <View key={row} role="row" style={[styles.row, row === 0 ? styles.header : styles.divided]}>
        {cells.map(({ tokens, align }, column) => (
          <AppText
            key={column}
            role={row === 0 ? "columnheader" : "cell"}
            variant={row === 0 ? "label" : "small"}
            style={[styles.cell, align && { textAlign: align }]}
          >
            {inline(tokens)}
          </AppText>
        ))}
      </View>
    ))}
  </View>
);

const Stack = ({ header, rows }) => (
  <View role="list" style={styles.frame}>
    {rows.map((cells, row) => (
      <View key={row} role="listitem" style={[styles.record, row > 0 && styles.divided]}>
        {cells.map(({ tokens }, column) => (
          <View key={column}>
            <AppText variant="caption" tone="muted">
              {inline(header[column].tokens)}
            </AppText>
            <AppText variant={column === 0 ? "label" : "small"}>{inline(tokens)}</AppText>
          </View>
        ))}
      </View>
    ))}
  </View>
);

/** Where the columns would not fit side by side, each row lists its cells under their headings. */
const Table = ({ header, rows }) => {
  const width = Math.min(useWindowDimensions().width, size.column);
  const fits = header.length * COLUMN_WIDTH_MIN * useTextScale() <= width;
  const Layout = fits || rows.length === 0 ? Grid : Stack;
  return <Layout header={header} rows={rows} />;
};

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radius.control, borderWidth: 1, borderColor: colors.hairline },
  row: { flexDirection: "row", gap: space.sm, paddingHorizontal: 10, paddingVertical: space.sm },
  header: { backgroundColor: colors.raised },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  cell: { flex: 1, minWidth: 0 },
  record: { gap: space.xs, padding: space.md },
});

export default Table;
