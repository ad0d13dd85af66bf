import { isContent, SECTION_SHAPES } from "@drinking-habit/core/contentShape";
import { request, RequestError } from "./http";

/** Resolves with the content file and its `etag`, or with null when the given ETag is still current. */
export const fetchContent = async ({ code, language, etag }) => {
  const { status, headers, data } = await request(
    "GET",
    `/content?code=${encodeURIComponent(code.trim())}&lang=${language}`,
    { headers: etag ? { "If-None-Match": etag } : {} },
  );
  if (status === 304) return null;
  if (!isContent(data)) throw new RequestError("badResponse", status);
  return { ...data, etag: headers.get("ETag") };
};

export const fetchLegal = async (language) => {
  const { status, data } = await request("GET", `/legal?lang=${language}`);
  if (!data || !SECTION_SHAPES.legal(data)) throw new RequestError("badResponse", status);
  return data;
};
