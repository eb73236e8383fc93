import { Lexer, type MarkedToken, type Token, Tokenizer } from 'marked';

const MAX_DEPTH = 16;

// Matching emphasis takes time that grows with the square of the marks in a paragraph.
const MAX_EMPHASIS_MARKS = 500;

/** Whatever is nested or marked up past the limits stays plain text. */
export const parseMarkdown = (source: string): MarkedToken[] =>
  knownTokens(new BoundedLexer({ gfm: true, breaks: true, tokenizer: new TablelessTokenizer() }).lex(source));

/** marked's `Token` also admits tokens from extensions, and none is installed. */
export const knownTokens = (tokens: Token[] = []) => tokens as MarkedToken[];

class BoundedLexer extends Lexer {
  private depth = 0;

  override blockTokens<Tokens extends Token[]>(source: string, tokens?: Tokens, isClipped?: boolean): Tokens {
    return this.descend(source, tokens, (into) => super.blockTokens(source, into, isClipped)) as Tokens;
  }

  override inlineTokens(source: string, tokens?: Token[]): Token[] {
    const isTooMarked = (source.match(/[*_~]/g)?.length ?? 0) > MAX_EMPHASIS_MARKS;

    return this.descend(source, tokens, (into) =>
      isTooMarked ? addPlainText(source, into) : super.inlineTokens(source, into),
    );
  }

  private descend(source: string, tokens: Token[] = [], lex: (into: Token[]) => Token[]): Token[] {
    this.depth++;
    const result = this.depth > MAX_DEPTH ? addPlainText(source, tokens) : lex(tokens);
    this.depth--;

    return result;
  }
}

function addPlainText(source: string, tokens: Token[]): Token[] {
  tokens.push({ type: 'text', raw: source, text: source });

  return tokens;
}

// A few thousand characters can describe a table of millions of cells.
class TablelessTokenizer extends Tokenizer {
  override table() {
    return undefined;
  }
}
