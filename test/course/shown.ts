/** The numbers that a sentence shows, in order, for confirming its answer. */
export function numbersIn(sentence) {
  const found = sentence.match(/[-−]?\d+(,\d{3})*(\.\d+)?/g) ?? [];
  return found.map(text => Number(text.replace('−', '-').replaceAll(',', '')));
}
