import {textWidth} from '../../../drawing/layout/frame';
import {horizontal, straightPath} from '../../../drawing/layout/paths';
import type {Caption} from '../../../drawing/layout/ticks';
import {Trace} from './Trace';

interface HaloProps {
  captions: Caption[];
  size: number;
}

/** Clears the paper under captions that lie over lines, with a stroke as wide as they are high. */
export function Halo({captions, size}: HaloProps) {
  const spines = captions.map(({text, at: [x, y]}) => {
    const reach = Math.max(1, (textWidth(text, size) - size / 2) / 2);
    return horizontal(y, x - reach, x + reach);
  });
  return <Trace path={straightPath(...spines)} color="paper" width={size} />;
}
