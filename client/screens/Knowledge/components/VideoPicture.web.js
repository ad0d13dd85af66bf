import { escapeText } from "entities/escape";
import { VideoView } from "expo-video";
import { useEffect, useRef } from "react";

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

  const addTrack = () => {
    const track = view.current.nativeRef.current.addTextTrack(
      "captions",
      title,
      document.documentElement.lang,
    );
    for (const { fromSec, toSec, text } of captions)
      track.addCue(new VTTCue(fromSec, toSec, escapeText(text)));
    return track;
  };
  const setTrackMode = (mode) => {
    const track = view.current.nativeRef.current.textTracks[0] ?? addTrack();
    track.mode = mode;
  };

  return (
    <VideoView
      ref={view}
      player={player}
      playsInline
      fullscreenOptions={{ enable: true }}
      onFullscreenEnter={() => setTrackMode("showing")}
      onFullscreenExit={() => setTrackMode("hidden")}
      style={style}
    />
  );
};

export default VideoPicture;
