import type {Frame} from '../../../drawing/layout/frame';
import {captionFrom} from '../../../drawing/layout/ticks';
import {Captions} from './Captions';

interface BandNamesProps {
  frame: Frame;
  sets: {name?: string}[];
}

/** The height that the sets' names add to each band. */
export const nameHeight = (sets: BandNamesProps['sets'], fontSize: number) =>
  sets.some(set => set.name) ? fontSize : 0;

/** Each set's name, in the top left corner of its band. */
export function BandNames({frame, sets}: BandNamesProps) {
  const size = frame.fontSize + 1;
  const captions = sets.map(({name = ''}, index) =>
    captionFrom(name, [12, frame.y(sets.length - index) - 1], size),
  );
  return (
    <Captions
      captions={captions}
      size={size}
      color="ink"
      weight="bold"
      hasHalo
    />
  );
}
