import type {ReadOptions} from './spelling';
import type {Token} from './tokens';
import {Unreadable} from './unreadable';

const END: Token = {kind: 'symbol', text: ''};

/** The parser's place among the tokens. */
export class Cursor {
  readonly options: ReadOptions;
  private readonly tokens: readonly Token[];
  private index = 0;
  private layersLeft: number;

  constructor(tokens: readonly Token[], options: ReadOptions, nesting: number) {
    this.tokens = tokens;
    this.options = options;
    this.layersLeft = nesting;
  }

  /** Past either end there is a token with no text. */
  peek(offset = 0): Token {
    const at = this.index + offset;
    return (at < this.tokens.length && this.tokens[at]) || END;
  }

  isAtEnd(): boolean {
    return this.index >= this.tokens.length;
  }

  next(): Token {
    return this.tokens[this.index++] ?? END;
  }

  take(text: string): boolean {
    const isThere = this.peek().text === text;
    if (isThere) this.index++;
    return isThere;
  }

  nested<Part>(readPart: (cursor: Cursor) => Part): Part {
    if (--this.layersLeft < 0) throw new Unreadable('tooDeep');
    const part = readPart(this);
    this.layersLeft++;
    return part;
  }
}
