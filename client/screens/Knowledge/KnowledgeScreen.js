import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button, Choices, LanguageNotice, ReviewNote, Screen } from "../../components";
import { space } from "../../constants/theme";
import { useLocale } from "../../state/locale";
import LevelList from "./components/LevelList";
import Glossary from "./components/Glossary";
import VideoList from "./components/VideoList";

const SECTIONS = ["glossary", "videos", "quiz"];

const KnowledgeScreen = ({ navigation }) => {
  const { t } = useLocale();
  const [section, setSection] = useState("glossary");
  const options = SECTIONS.map((value) => ({
    value,
    label: t.knowledge.section[value],
    testID: `knowledge-${value}`,
  }));

  const lookUpButton = (
    <Button
      kind="quiet"
      icon="coffee"
      label={t.detail.drinks}
      aria-label={t.detail.lookUp}
      onPress={() => navigation.navigate("LookUp")}
      style={styles.lookUp}
      testID="open-look-up"
    />
  );

  return (
    <Screen isTab scrolls={false} title={t.common.tabs.Knowledge} action={lookUpButton}>
      <View style={styles.sections}>
        <Choices label={t.knowledge.sections} options={options} value={section} onChange={setSection} />
        <LanguageNotice />
      </View>
      {section === "glossary" ? (
        <Glossary />
      ) : (
        <ScrollView key={section} contentContainerStyle={styles.page}>
          {section === "videos" ? <VideoList /> : <LevelList />}
          <ReviewNote />
        </ScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  lookUp: { marginRight: space.xs },
  sections: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  page: { gap: space.lg, padding: space.lg, paddingTop: space.sm, paddingBottom: 40 },
});

export default KnowledgeScreen;
