import { AppText, Card, MissingContent, ReviewNote, Screen } from "../../components";
import { useVideos } from "../../state/knowledge";
import { useLocale } from "../../state/locale";
import VideoPlayer from "./components/VideoPlayer";

const VideoScreen = ({ route }) => {
  const { t } = useLocale();
  const video = useVideos().find(({ id }) => id === route.params.id);

  return (
    <Screen title={video?.title ?? t.knowledge.section.videos}>
      {video ? <VideoPlayer key={video.url} video={video} /> : <MissingContent />}
      {video?.captions.length > 0 && (
        <Card title={t.knowledge.transcript} testID="video-text">
          {video.captions.map(({ fromSec, text }) => (
            <AppText key={fromSec} variant="small">
              {text}
            </AppText>
          ))}
        </Card>
      )}
      <ReviewNote />
    </Screen>
  );
};

export default VideoScreen;
