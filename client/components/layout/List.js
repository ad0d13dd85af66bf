import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { Platform, View } from "react-native";

// The web reports a layout a moment late, to the handler of that time. After the list has shrunk, FlashList's old
// handler throws for its vanished row, so the report goes to the current one.
const Cell = ({ onLayout, ref, style, children }) => {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
  });
  return (
    <View ref={ref} style={style} onLayout={(event) => current.current(event)}>
      {children}
    </View>
  );
};

// By default the first screenful is drawn two rows at a time, with a layout after each pair.
const FIRST_DRAW = { initialDrawBatchSize: 20 };
const KEEP_OFFSET = { disabled: true };

/** A long list that draws only the rows in view. It takes FlashList's props; `data` must not be a deferred value. */
const List = (props) => (
  <FlashList
    CellRendererComponent={Cell}
    drawDistance={60}
    overrideProps={FIRST_DRAW}
    maintainVisibleContentPosition={KEEP_OFFSET}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
    {...props}
  />
);

export default List;
