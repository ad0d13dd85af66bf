import { escapeText } from "entities/escape";
import { VideoView } from "expo-video";
import { useEffect, useRef } from "react";

const setCaptionMode = (element, captions, mode) => {
  if (element.textTracks.length === 0) {
    const track = element.addTextTrack("captions", "", document.documentElement.lang);
    for (const { fromSec, toSec, text } of captions)
      track.addCue(new VTTCue(fromSec, toSec, escapeText(text)));
  }
  element.textTracks[0].mode = mode;
};

/** In the browser's full screen only the video element shows, so there the captions are a text track. */
const VideoPicture = ({ player, title, captions, shouldPlay, style }) => {
  const view = useRef(null);

  useEffect(() => {
    const element = view.current.nativeRef.current;
    element.ariaLabel = title;
    // The player's own play() leaves a refusal unhandled. The controls then offer Play, and an error has its event.
    if (shouldPlay) element.play().catch(() => {});
    else element.pause();
  }, [title, shouldPlay]);

  // On the web expo-video never releases a player, and its timer would run on.
  useEffect(() => () => void Object.assign(player, { timeUpdateEventInterval: 0 }), [player]);

  const setMode = (mode) => setCaptionMode(view.current.nativeRef.current, captions, mode);

  return (
    <VideoView
      ref={view}
      player={player}
      playsInline
      fullscreenOptions={{ enable: true }}
      onFullscreenEnter={() => setMode("showing")}
      onFullscreenExit={() => setMode("hidden")}
      style={style}
    />
  );
};

export default VideoPicture;
