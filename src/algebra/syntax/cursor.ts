import type {ReadOptions} from './spelling';
import type {Token} from './tokens';
import {Unreadable} from './unreadable';

const END: Token = {kind: '', text: ''};

/** The parser's place among the tokens. */
export class Cursor {
  readonly options: ReadOptions;
  /** The token that is to be read next. */
  ahead: Token;
  private readonly tokens: readonly Token[];
  private index = 0;
  private layersLeft: number;

  constructor(tokens: readonly Token[], options: ReadOptions, nesting: number) {
    this.tokens = tokens;
    this.options = options;
    this.layersLeft = nesting;
    this.ahead = this.peek(0);
  }

  /** Past either end there is a token of no kind. */
  peek(offset: number): Token {
    const at = this.index + offset;
    return (at < this.tokens.length && this.tokens[at]) || END;
  }

  isAtEnd(): boolean {
    return this.ahead === END;
  }

  next(): Token {
    const token = this.ahead;
    this.index++;
    this.ahead = this.peek(0);
    return token;
  }

  take(symbol: string): boolean {
    const isThere = this.ahead.kind === symbol;
    if (isThere) this.next();
    return isThere;
  }

  nested<Part>(readPart: (cursor: Cursor) => Part): Part {
    if (--this.layersLeft < 0) throw new Unreadable('tooDeep');
    const part = readPart(this);
    this.layersLeft++;
    return part;
  }
}
