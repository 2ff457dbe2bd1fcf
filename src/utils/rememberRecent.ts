/** Has a pure function of text keep its results, and drop them all once it has `most`. */
export function rememberRecent<Result>(
  most: number,
  compute: (text: string) => Result,
) {
  const results = new Map<string, Result>();
  return (text: string): Result => {
    const result = results.get(text) ?? compute(text);
    if (results.size >= most) {
      results.clear();
    }
    results.set(text, result);
    return result;
  };
}
