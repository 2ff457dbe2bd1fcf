import type {ReactNode} from 'react';
import Svg, {Rect} from 'react-native-svg';
import {RADIUS} from '../../../config/spacing';
import type {Size} from '../../../hooks/useMeasuredSize';
import {usePalette} from '../../../hooks/usePalette';

interface PaperProps {
  size: Size;
  children: ReactNode;
}

/** The rounded sheet that every picture is drawn on. */
export function Paper({size: {width, height}, children}: PaperProps) {
  const {paper} = usePalette();
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} rx={RADIUS.key} fill={paper} />
      {children}
    </Svg>
  );
}
