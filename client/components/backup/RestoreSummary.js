import { StyleSheet, View } from "react-native";
import { Fact, Note, Notice } from "..";
import { space } from "../../constants/theme";
import { useLocale } from "../../state/locale";
import { useProfile } from "../../state/profile";

/** What a file would add. */
const RestoreSummary = ({ file, summary }) => {
  const { t, format } = useLocale();
  const texts = t.backup.summary;
  const hasJoined = useProfile() !== null;
  const { counts, addsAnything, existingCount, futureCount, leftOverCount, firstDay, lastDay } = summary;
  const added = Object.keys(texts.counts).filter((name) => counts[name] > 0 || name === "entries");

  return (
    <View style={styles.summary} testID="restore-summary">
      <Note>
        {file.isLog
          ? texts.log(format.fullDate(firstDay), format.fullDate(lastDay))
          : texts.backup(format.fullDate(file.madeOn))}
      </Note>
      <View style={styles.facts}>
        {!hasJoined && <Fact label={t.consent.startDate} value={format.fullDate(file.profile.startDate)} />}
        {added.map((name) => (
          <Fact
            key={name}
            label={texts.counts[name]}
            value={(hasJoined ? "+" : "") + format.number(counts[name])}
          />
        ))}
        {existingCount > 0 && (
          <Fact variant="small" label={texts.existing} value={format.number(existingCount)} />
        )}
      </View>
      {futureCount > 0 && <Notice icon="clock">{texts.future(t.backup.entries(futureCount, format))}</Notice>}
      {leftOverCount > 0 && <Notice>{texts.leftOver(leftOverCount)}</Notice>}
      {hasJoined && addsAnything && <Note>{texts.keeps}</Note>}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: space.md, marginBottom: space.sm },
  facts: { gap: space.xs },
});

export default RestoreSummary;
