import { StyleSheet, View } from "react-native";
import { AppText, Row } from "..";
import { useTextScale } from "../../device/textScale";
import { useLocale } from "../../state/locale";
import Logo from "./Logo";

const NAME_WIDTH_MIN = 104;

/** The sponsor's small logo and name. */
const FundedBy = ({ sponsor, style }) => {
  const { t } = useLocale();
  const flexBasis = NAME_WIDTH_MIN * useTextScale();
  return (
    <Row wrap gap="md" style={style} testID="funded-by">
      <Logo sponsor={sponsor} size="small" />
      <View accessible style={[styles.words, { flexBasis }]}>
        <AppText variant="caption" tone="muted">
          {`${t.sponsor.fundedBy} `}
        </AppText>
        <AppText variant="label">{sponsor.name}</AppText>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1 } });

export default FundedBy;
