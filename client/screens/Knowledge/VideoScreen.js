import { useState } from "react";
import { AppText, Button, Card, EmptyState, Screen } from "../../components";
import MissingContent from "../../components/status/MissingContent";
import ReviewNote from "../../components/status/ReviewNote";
import { useIsOnline } from "../../device/connection";
import { useVideos } from "../../state/knowledge";
import { useLocale } from "../../state/locale";
import VideoPlayer from "./components/VideoPlayer";

const Playback = ({ video, isOnline }) => {
  const { t } = useLocale();
  const [hasFailed, setHasFailed] = useState(false);
  if (isOnline && !hasFailed) return <VideoPlayer video={video} onError={() => setHasFailed(true)} />;
  return (
    <Card role="alert" testID="video-offline">
      <EmptyState icon="wifi-off" title={t.common.noConnection} message={t.knowledge.videoOffline}>
        {isOnline && (
          <Button
            kind="secondary"
            label={t.common.retry}
            onPress={() => setHasFailed(false)}
            testID="retry-video"
          />
        )}
      </EmptyState>
    </Card>
  );
};

const VideoScreen = ({ route }) => {
  const { t } = useLocale();
  const video = useVideos().find(({ id }) => id === route.params.id);
  const isOnline = useIsOnline();

  return (
    <Screen title={video?.title ?? t.knowledge.section.videos}>
      {/* The key forgets a failure when the connection returns. */}
      {video ? <Playback key={isOnline} video={video} isOnline={isOnline} /> : <MissingContent />}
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
