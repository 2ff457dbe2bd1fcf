export type Bend = [input: number, output: number];

/** Reads a value off the straight pieces between bends, which run on past both ends. */
export function interpolate(input: number, bends: Bend[]): number {
  const [[from, start] = [0, 0], [to, end] = [1, 0], ...later] = bends;
  return input > to && later.length > 0
    ? interpolate(input, bends.slice(1))
    : start + ((input - from) / (to - from)) * (end - start);
}
