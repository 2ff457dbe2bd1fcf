import {G, Text} from 'react-native-svg';
import type {ColorName} from '../../../config/palette';
import type {Weight} from '../../../config/typography';
import {BASELINE_DROP, type Caption} from '../../../drawing/layout/ticks';
import {usePalette} from '../../../hooks/usePalette';
import {useTypeStyle} from '../../../hooks/useTypeStyle';
import {Halo} from './Halo';

interface CaptionsProps {
  captions: Caption[];
  size: number;
  color?: ColorName;
  weight?: Weight;
  hasHalo?: boolean;
}

export function Captions({
  captions,
  size,
  color = 'muted',
  weight = 'medium',
  hasHalo,
}: CaptionsProps) {
  const palette = usePalette();
  const {fontFamily} = useTypeStyle({weight});
  if (captions.length === 0) {
    return null;
  }
  return (
    <>
      {hasHalo && <Halo captions={captions} size={size} />}
      <G
        fill={palette[color]}
        fontFamily={fontFamily}
        fontSize={size}
        textAnchor="middle">
        {captions.map(({text, at: [x, y]}, index) => (
          <Text key={index} x={x} y={y + size * BASELINE_DROP}>
            {text}
          </Text>
        ))}
      </G>
    </>
  );
}
