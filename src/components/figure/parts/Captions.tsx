import {G, Text} from 'react-native-svg';
import type {ColorName} from '../../../config/palette';
import type {Weight} from '../../../config/typography';
import type {Caption} from '../../../drawing/layout/ticks';
import {usePalette} from '../../../hooks/usePalette';
import {useTypeStyle} from '../../../hooks/useTypeStyle';

interface CaptionsProps {
  captions: Caption[];
  size: number;
  color?: ColorName;
  weight?: Weight;
  /** Clears a margin around the letters, for text that lies over lines. */
  hasHalo?: boolean;
}

/** From the middle of a digit down to its baseline, in ems. */
const BASELINE_DROP = 0.35;

export function Captions({
  captions,
  size,
  color = 'muted',
  weight = 'medium',
  hasHalo,
}: CaptionsProps) {
  const palette = usePalette();
  const {fontFamily} = useTypeStyle({weight});
  const texts = captions.map(({text, at: [x, y]}, index) => (
    <Text
      key={index}
      x={x}
      y={y + size * BASELINE_DROP}
      fontFamily={fontFamily}
      fontSize={size}
      textAnchor="middle">
      {text}
    </Text>
  ));
  return (
    <>
      {hasHalo && (
        <G
          fill={palette.paper}
          stroke={palette.paper}
          strokeWidth={4}
          strokeLinejoin="round">
          {texts}
        </G>
      )}
      <G fill={palette[color]}>{texts}</G>
    </>
  );
}
