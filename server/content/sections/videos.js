import { statSync } from "node:fs";
import { z } from "zod";
import { rasterOf } from "../pictures/readPicture.js";
import { checkIds } from "../reading/crossChecks.js";
import { fault, group, ID, id, optional, positiveNumber, text, translated } from "../reading/fields.js";
import { versionOf } from "../reading/folder.js";
import { inspectMp4 } from "../reading/mp4.js";
import { readYamlList } from "../reading/yamlFile.js";

export const VIDEO_FOLDER = "videos";

const scene = group({
  seconds: positiveNumber,
  caption: translated,
  headline: optional(translated),
  picture: optional(text),
});

const video = group({
  id,
  title: translated,
  scenes: z
    .array(scene)
    .refine((scenes) => scenes.length > 0, fault("has no scene", "Add one for each caption.")),
});

/** The file name for each language. */
const findFiles = (folder, place, extension, what) => {
  const [de, en] = [`${place.text}.de.${extension}`, `${place.text}.en.${extension}`];
  const exists = (name) => folder.sizeOf(`${VIDEO_FOLDER}/${name}`) > 0;
  const remedy = `Put a file of this name into ${VIDEO_FOLDER}/.`;
  if (!exists(de)) place.error(`The ${what} ${de} is missing or empty.`, remedy);
  if (exists(en)) return { de, en };
  place.warn(`The ${what} ${en} is missing or empty, so the German one is shown.`, remedy);
  return { de, en: de };
};

/** Returns the videos, and their ids (null if the list is unreadable). */
export const readVideos = (folder) => {
  const entries = readYamlList(folder, `${VIDEO_FOLDER}/videos.yaml`);
  if (entries === null) return { videos: [], videoIds: null };
  const isSilent = (name) => folder.attempt(`${VIDEO_FOLDER}/${name}`, inspectMp4)?.hasSound === false;
  const videos = entries.map((entry) => {
    const place = entry.at("id");
    const parsed = { ...entry.parse(video) };
    if (!ID.pattern.test(place.text)) return parsed;
    const file = findFiles(folder, place, "mp4", "video");
    return {
      ...parsed,
      file,
      thumbnail: findFiles(folder, place, "jpg", "thumbnail"),
      isSilent: { de: isSilent(file.de), en: isSilent(file.en) },
    };
  });
  return { videos, videoIds: checkIds(entries) };
};

export const mediaFilesOf = (videos) =>
  new Set(videos.flatMap(({ file = {}, thumbnail = {} }) => [file, thumbnail].flatMap(Object.values)));

const checkMedia = (folder, file) => {
  const report = folder.at(file);
  if (file.endsWith(".mp4")) {
    if (folder.attempt(file, inspectMp4)?.isWhole !== false) return;
    report.error(
      "The video is cut short, damaged or not an MP4 file.",
      "Copy it again, or export it again as MP4 (H.264).",
    );
  } else {
    const bytes = folder.bytes(file);
    if (bytes === null || rasterOf(bytes)?.isWhole) return;
    report.error("The thumbnail is cut short, damaged or not a JPEG file.", "Export it again as a JPEG.");
  }
};

/** Checks the files that the videos name, and returns each as { name, size, version }. */
export const readMedia = (folder, videos) =>
  [...mediaFilesOf(videos)].flatMap((name) => {
    const file = `${VIDEO_FOLDER}/${name}`;
    // Taken before the check, so that a save during the check shows as a later version.
    const stats = folder.attempt(file, statSync);
    if (!stats?.isFile() || stats.size === 0) return [];
    checkMedia(folder, file);
    return { name, size: stats.size, version: versionOf(stats) };
  });

const captionsIn = (language, scenes) => {
  let toSec = 0;
  return scenes.map(({ seconds, caption }) => {
    const fromSec = toSec;
    toSec = Number((fromSec + seconds).toFixed(2));
    return { fromSec, toSec, text: caption[language] };
  });
};

export const videosIn = (language, videos) =>
  videos.map(({ id, title, scenes, file, thumbnail, isSilent }) => {
    const captions = captionsIn(language, scenes);
    return {
      id,
      title: title[language],
      durationSec: Math.round(captions.at(-1).toSec),
      url: `/media/${file[language]}`,
      thumbUrl: `/media/${thumbnail[language]}`,
      isSilent: isSilent?.[language] ?? false,
      captions,
    };
  });
