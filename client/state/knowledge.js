import { createSearch } from "@drinking-habit/core/search";
import { useEffect, useMemo } from "react";
import { serverUrl } from "../api/serverUrl";
import { useContent } from "./content";

const INDEXING_DELAY_MS = 200;

const searches = new WeakMap();

const searchOf = (glossary) => {
  if (!searches.has(glossary)) {
    searches.set(
      glossary,
      createSearch(glossary, ({ term }) => term),
    );
  }
  return searches.get(glossary);
};

/** { keywords, letters, search }. The index is built after the list is drawn and before anyone types. */
export const useGlossary = () => {
  const { glossary } = useContent();

  useEffect(() => {
    const timer = setTimeout(searchOf, INDEXING_DELAY_MS, glossary);
    return () => clearTimeout(timer);
  }, [glossary]);

  return useMemo(
    () => ({
      keywords: glossary,
      letters: [...new Set(glossary.map(({ letter }) => letter))],
      search: (query) => searchOf(glossary)(query),
    }),
    [glossary],
  );
};

/** The videos, with their full addresses on our server. */
export const useVideos = () => {
  const { videos } = useContent();
  return useMemo(
    () =>
      videos.map((video) => ({
        ...video,
        url: serverUrl(video.url),
        thumbUrl: video.thumbUrl ? serverUrl(video.thumbUrl) : null,
        captions: video.captions ?? [],
      })),
    [videos],
  );
};
