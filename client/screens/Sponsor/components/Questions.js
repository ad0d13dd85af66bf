import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Icon, ListRow, Markdown } from "../../../components";
import { space } from "../../../constants/theme";
import { useLocale } from "../../../state/locale";
import Section from "./Section";

const Question = ({ question, answer, divided, brand }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ListRow
        title={question}
        divided={divided}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? "minus" : "plus"} color={brand.accent} />}
        onPress={() => setIsOpen(!isOpen)}
        testID="sponsor-question"
      />
      {isOpen && (
        <View style={styles.answer}>
          <Markdown text={answer} testID="sponsor-answer" />
        </View>
      )}
    </View>
  );
};

const Questions = ({ questions, brand }) => (
  <Section title={useLocale().t.sponsor.questions}>
    <Card flush>
      {questions.map(({ question, answer }, index) => (
        <Question key={index} question={question} answer={answer} divided={index > 0} brand={brand} />
      ))}
    </Card>
  </Section>
);

const styles = StyleSheet.create({ answer: { paddingBottom: space.lg } });

export default Questions;
