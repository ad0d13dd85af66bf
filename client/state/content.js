import { useMemo, useReducer, useRef } from "react";
import { fetchContent } from "../api/content";
import { replaceContentCache } from "../storage/content";
import { withTransaction } from "../storage/database";
import { cacheOf, contentOf } from "./contentCache";
import { createTopic } from "./topic";

/**
 * { content, loadContent }. `content` has the content file's sections; `programme`, `sponsor` and `references`
 * are null while the cache is missing or damaged.
 */
const [Content, useContent] = createTopic();

export const ContentProvider = ({ initialCache, children }) => {
  const [content, replaceCache] = useReducer((_, cache) => contentOf(cache), initialCache, contentOf);
  const latestLoad = useRef(0);

  const value = useMemo(
    () => ({
      content,
      /** Fetches and caches a programme's content. A failure rejects and leaves the cache alone. */
      loadContent: async (code, language) => {
        const load = ++latestLoad.current;
        // With its ETag, a damaged cache would be confirmed as current and never mended.
        const etag = content.isWhole() ? content.etag : null;
        const fresh = await fetchContent({ code, language, etag });
        if (!fresh || load !== latestLoad.current) return;
        const cache = cacheOf(fresh);
        await withTransaction((db) => replaceContentCache(db, cache));
        replaceCache(cache);
      },
    }),
    [content],
  );

  return <Content value={value}>{children}</Content>;
};

export { useContent };
