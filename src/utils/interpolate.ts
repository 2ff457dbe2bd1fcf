export type Stop = [input: number, output: number];

/** Reads a value off the straight pieces between stops, which run on past both ends. */
export function interpolate(input: number, stops: Stop[]): number {
  const [[from, start] = [0, 0], [to, end] = [1, 0], ...later] = stops;
  return input > to && later.length > 0
    ? interpolate(input, stops.slice(1))
    : start + ((input - from) / (to - from)) * (end - start);
}
