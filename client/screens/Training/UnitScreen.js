import { AppText, Card, Markdown, MissingContent, ReviewNote, Screen, VideoRow } from "../../components";
import { useVideos } from "../../state/knowledge";
import { useLocale } from "../../state/locale";
import { useNotes, useTraining } from "../../state/training";
import TaskCard from "./units/TaskCard";

const UnitScreen = ({ route }) => {
  const { t } = useLocale();
  const training = useTraining();
  const notes = useNotes();
  const unit = training?.units.find(({ key }) => key === route.params.unitKey);
  const video = useVideos().find(({ id }) => id === unit?.videoId);

  if (!unit) {
    return <Screen title={t.common.tabs.Training}>{training && <MissingContent />}</Screen>;
  }

  return (
    <Screen title={`${t.training.week(unit.week)} · ${t.training.day(unit.dayNumber)}`}>
      <AppText variant="title" aria-level={2} testID="unit-title">
        {unit.title}
      </AppText>
      <Markdown text={unit.body} />
      {video && (
        <Card flush>
          <VideoRow video={video} />
        </Card>
      )}
      {notes && <TaskCard key={unit.key} unit={unit} savedNote={notes[unit.key] ?? ""} />}
      <ReviewNote />
    </Screen>
  );
};

export default UnitScreen;
