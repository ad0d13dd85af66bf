import { memo } from "react";
import Blocks from "./Blocks";
import { readMarkdown } from "./readMarkdown";

/**
 * An editor's text, drawn with native views. HTML shows as typed, and a picture as its description. `keepsLines`
 * keeps single line breaks, as an address needs; `isUnderHeading` makes every heading a subheading.
 */
const Markdown = ({ text, keepsLines, isUnderHeading, testID }) => {
  const tokens = readMarkdown(text, keepsLines);
  const depths = tokens.filter(({ type }) => type === "heading").map(({ depth }) => depth);
  return (
    <Blocks tokens={tokens} topDepth={isUnderHeading ? 0 : Math.min(...new Set(depths))} testID={testID} />
  );
};

export default memo(Markdown);
