import {G, Text} from 'react-native-svg';
import type {ColorName} from '../../../config/palette';
import type {Weight} from '../../../config/typography';
import {textWidth} from '../../../drawing/layout/frame';
import {horizontal, straightPath} from '../../../drawing/layout/paths';
import type {Caption} from '../../../drawing/layout/ticks';
import {usePalette} from '../../../hooks/usePalette';
import {useTypeStyle} from '../../../hooks/useTypeStyle';
import {Trace} from './Trace';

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

/** A line through each caption, which covers it when drawn as wide as the text is high. */
function spineOf(captions: Caption[], size: number): string {
  const lines = captions.map(({text, at: [x, y]}) => {
    const reach = Math.max(1, (textWidth(text, size) - size / 2) / 2);
    return horizontal(y, x - reach, x + reach);
  });
  return straightPath(...lines);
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
      {hasHalo && (
        <Trace path={spineOf(captions, size)} color="paper" width={size} />
      )}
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
