import { memo } from "react";
import Blocks from "./Blocks";
import { readMarkdown } from "./readMarkdown";

/** An editor's text, drawn with native views. HTML shows as typed, and a picture as its description. */
const Markdown = ({ text, testID }) => {
  const tokens = readMarkdown(text);
  const depths = tokens.filter(({ type }) => type === "heading").map(({ depth }) => depth);
  return <Blocks tokens={tokens} topDepth={Math.min(...new Set(depths))} testID={testID} />;
};

export default memo(Markdown);
