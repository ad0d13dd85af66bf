import { useCallback, useState } from "react";
import { Card, MissingContent, Notice, VideoRow } from "../../../components";
import { useVideos } from "../../../state/knowledge";
import { useLocale } from "../../../state/locale";
import { useIsOnline } from "../../../state/queries";

const Videos = ({ videos, isOnline }) => {
  const { t } = useLocale();
  const [isUnreachable, setIsUnreachable] = useState(false);
  const noteUnreachable = useCallback(() => setIsUnreachable(true), []);
  return (
    <>
      {(isUnreachable || !isOnline) && (
        <Notice icon="wifi-off" testID="videos-offline">
          {`${t.common.noConnection}. ${t.knowledge.videosOffline}`}
        </Notice>
      )}
      <Card flush>
        {videos.map((video, index) => (
          <VideoRow
            key={video.id}
            video={video}
            hasPicture
            divided={index > 0}
            onUnreachable={noteUnreachable}
          />
        ))}
      </Card>
    </>
  );
};

const VideoList = () => {
  const videos = useVideos();
  const isOnline = useIsOnline();
  if (videos.length === 0) return <MissingContent />;
  // The key makes the pictures load again when the connection returns.
  return <Videos key={isOnline} videos={videos} isOnline={isOnline} />;
};

export default VideoList;
