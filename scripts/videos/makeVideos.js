// Draws the videos in content/videos/videos.yaml. Needs ffmpeg.
// Usage: node scripts/videos/makeVideos.js [VIDEO_ID ...]
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { parse } from "yaml";
import { layOutSlide } from "./slide.js";

const VIDEO_DIR = fileURLToPath(new URL("../../content/videos", import.meta.url));
const LANGUAGES = ["de", "en"];
const FPS = 10;
const FADE_IN = [0.25, 0.5, 0.75, 1];

// Players take untagged HD video for BT.709, while ffmpeg converts to BT.601 unless told otherwise.
const VIDEO_OPTIONS = `-vf scale=out_color_matrix=bt709,format=yuv420p,fps=${FPS} -colorspace bt709
  -color_primaries bt709 -color_trc iec61966-2-1 -c:v libx264 -preset veryfast -tune stillimage -crf 24
  -g ${FPS * 10} -an -movflags +faststart`.split(/\s+/);
const THUMBNAIL_OPTIONS = "-vf scale=480:-2 -q:v 4 -update 1".split(" ");

const ffmpeg = (...options) =>
  execFileSync("ffmpeg", ["-y", "-v", "error", ...options], { stdio: "inherit" });

const inLanguage = (words, language) => (typeof words === "string" ? words : (words[language] ?? words.de));

/** The video's distinct frames in order, each with the time for which it stays. */
const drawFrames = ({ scenes }, language) =>
  scenes.flatMap(({ headline, picture, seconds }, index) => {
    const draw = layOutSlide({
      headline: inLanguage(headline, language),
      picture,
      index,
      count: scenes.length,
    });
    // The first slide is whole at once, because a paused player shows it.
    const steps = index === 0 ? [1] : FADE_IN;
    return steps.map((opacity) => ({
      png: draw(opacity),
      seconds: opacity < 1 ? 1 / FPS : seconds - (steps.length - 1) / FPS,
    }));
  });

const makeVideo = (video, language, workDir) => {
  const frames = drawFrames(video, language);
  frames.forEach(({ png }, index) => writeFileSync(join(workDir, `${index}.png`), png));

  // ffmpeg honours a frame's duration only if another frame follows, so the last is listed twice.
  const playlist = join(workDir, "frames.txt");
  const lines = frames.map(({ seconds }, index) => `file ${index}.png\nduration ${seconds}\n`);
  writeFileSync(playlist, `${lines.join("")}file ${frames.length - 1}.png\n`);

  const duration = video.scenes.reduce((sum, { seconds }) => sum + seconds, 0);
  const target = join(VIDEO_DIR, `${video.id}.${language}`);
  ffmpeg("-f", "concat", "-i", playlist, "-t", String(duration), ...VIDEO_OPTIONS, `${target}.mp4`);
  ffmpeg("-i", join(workDir, "0.png"), ...THUMBNAIL_OPTIONS, `${target}.jpg`);
  console.log(`${video.id}.${language}.mp4  ${duration} s`);
};

const videos = parse(readFileSync(join(VIDEO_DIR, "videos.yaml"), "utf8"));
const chosen = process.argv.slice(2).map((id) => {
  const video = videos.find((candidate) => candidate.id === id);
  if (!video) throw new Error(`videos.yaml has no video "${id}".`);
  return video;
});

const workDir = mkdtempSync(join(tmpdir(), "video-frames-"));
try {
  for (const video of chosen.length ? chosen : videos) {
    for (const language of LANGUAGES) makeVideo(video, language, workDir);
  }
} finally {
  rmSync(workDir, { recursive: true });
}
