import { Lexer } from "marked";

// Pairing these marks takes quadratic time, so a paragraph with more than a writer would use stays as typed.
const INLINE_MARKS = /[*_~[]/g;
const INLINE_MARKS_MAX = 400;
// Each level of quotes or lists takes width from a phone's screen, and stack from the parser.
const NESTING_MAX = 5;

const asTyped = (text) => ({ type: "text", raw: text, text });

class BoundedLexer extends Lexer {
  nesting = 0;

  blockTokens(source, tokens = [], ...rest) {
    if (this.nesting > NESTING_MAX) {
      tokens.push(asTyped(source));
      return tokens;
    }
    this.nesting += 1;
    super.blockTokens(source, tokens, ...rest);
    this.nesting -= 1;
    return tokens;
  }

  inlineTokens(source, tokens = []) {
    if ((source.match(INLINE_MARKS)?.length ?? 0) <= INLINE_MARKS_MAX)
      return super.inlineTokens(source, tokens);
    tokens.push(asTyped(source));
    return tokens;
  }
}

/** marked's tokens for a text. No HTML is ever made from them. */
export const readMarkdown = (text, breaks = false) => new BoundedLexer({ gfm: true, breaks }).lex(text);
