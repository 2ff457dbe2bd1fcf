import {Path} from 'react-native-svg';
import {BASELINE_DROP, type Caption} from '../../../drawing/layout/ticks';
import {usePalette} from '../../../hooks/usePalette';
import {outlineAxisNumbers, UNITS_PER_EM} from '../../../typeset/outline';

interface AxisNumbersProps {
  numbers: Caption[];
  size: number;
}

/** All in one path, since a text for each would be most of a graph's cost. */
export function AxisNumbers({numbers, size}: AxisNumbersProps) {
  const {muted} = usePalette();
  const inEms = numbers.map(({text, at: [x, y]}) => ({
    text,
    x: x / size,
    y: y / size + BASELINE_DROP,
  }));
  return (
    <Path
      testID="axis-numbers"
      d={outlineAxisNumbers(inEms).path}
      transform={`scale(${size / UNITS_PER_EM})`}
      fill={muted}
    />
  );
}
