export interface Accessibility {
  /** Has a screen reader say the text, if one is on. */
  announce(text: string): void;
  /** The size of text that the person asked their device for; 1 is normal. */
  textScale(): number;
  /** Returns a stop. */
  onTextScaleChange(listener: () => void): () => void;
}
