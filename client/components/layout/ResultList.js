import { Fragment, memo, useEffect, useRef, useState } from "react";
import { Platform, ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { size } from "../../constants/theme";
import useDrawnValue from "../../hooks/useDrawnValue";

// As many as show above a phone's keyboard.
const FIRST_ROWS = 4;
const PAGE = 20;
const NONE = [];

// Keyed by place, so that a keystroke changes the rows' texts and builds no views.
const Rows = memo(function Rows({ rows, from, to, renderRow }) {
  return rows.slice(from, to).map((row, place) => <Fragment key={place}>{renderRow(row)}</Fragment>);
});

/**
 * The list under a search field. The first rows answer a keystroke at once; the others follow, a page at a time as
 * the list is scrolled. `rows` and `renderRow` must be stable, and `children` come after the rows.
 */
const ResultList = ({ rows, renderRow, children }) => {
  const later = useDrawnValue(rows, NONE);
  const [grown, setGrown] = useState(null);
  // A page that did not fill a tall window could not be scrolled.
  const page = Math.max(PAGE, Math.ceil(useWindowDimensions().height / size.touch));
  const count = grown?.rows === later ? grown.count : page;
  const list = useRef(null);

  useEffect(() => {
    list.current.scrollTo({ y: 0, animated: false });
  }, [later]);

  const growNearEnd = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
    if (isNearEnd && count < later.length) setGrown({ rows: later, count: count + page });
  };

  return (
    <ScrollView
      ref={list}
      onScroll={growNearEnd}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      style={styles.list}
    >
      <Rows rows={rows} from={0} to={FIRST_ROWS} renderRow={renderRow} />
      <Rows rows={later} from={FIRST_ROWS} to={Math.min(count, rows.length)} renderRow={renderRow} />
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({ list: { flex: 1 } });

export default ResultList;
