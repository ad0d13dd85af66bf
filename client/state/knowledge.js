import { createGlossarySearch } from "@drinking-habit/core/learning/glossary";
import { useEffect, useMemo } from "react";
import { serverUrl } from "../api/serverUrl";
import { useContent } from "./content";

const INDEXING_DELAY_MS = 200;

/** { keywords, letters, search }. The index is built after the list is drawn and before anyone types. */
export const useGlossary = () => {
  const keywords = useContent().glossary;
  const letters = useMemo(() => [...new Set(keywords.map(({ letter }) => letter))], [keywords]);
  const search = useMemo(() => createGlossarySearch(keywords), [keywords]);

  useEffect(() => {
    const timer = setTimeout(search, INDEXING_DELAY_MS, "");
    return () => clearTimeout(timer);
  }, [search]);

  return { keywords, letters, search };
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
