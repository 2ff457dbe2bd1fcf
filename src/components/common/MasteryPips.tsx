import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {SkillState} from '../../climb/practice/skills';
import {usePalette} from '../../hooks/usePalette';

interface MasteryPipsProps {
  states: SkillState[];
  size: number;
  isOnScenery?: boolean;
}

const BOX = 24;
const GAP = 2;
// Each starts from the top left corner of its pip's box.
const PEAK = 'm12 3 10 18h-20Z';
const HALF_PEAK = 'm12 3v18h-10Z';
const TICK = 'm8.5 15.4 2.5 2.4 4.3-4.8';
const SMALLEST_WITH_TICK = 20;

/** A row of small peaks: outlined, half full while learning, and full once mastered. */
export function MasteryPips({states, size, isOnScenery}: MasteryPipsProps) {
  const palette = usePalette();
  const full = isOnScenery ? palette.amber : palette.accent;
  const empty = isOnScenery ? palette.mist : palette.outline;
  const width = states.length * (size + GAP) - GAP;
  const unitsPerPoint = BOX / size;
  const pitch = (size + GAP) * unitsPerPoint;

  function onEach(wanted: SkillState, shape: string): string {
    return states
      .map((state, index) =>
        state === wanted ? `M${index * pitch} 0${shape}` : '',
      )
      .join('');
  }

  return (
    <View aria-hidden>
      {states.length > 0 && (
        <Svg
          width={width}
          height={size}
          viewBox={`0 0 ${width * unitsPerPoint} ${BOX}`}>
          {[...new Set(states)].map(state => (
            <Path
              key={state}
              d={onEach(state, PEAK)}
              fill={state === 'mastered' ? full : 'none'}
              stroke={
                state === 'mastered' || state === 'learning' ? full : empty
              }
              strokeWidth={2.4}
              strokeLinejoin="round"
            />
          ))}
          {states.includes('learning') && (
            <Path d={onEach('learning', HALF_PEAK)} fill={full} />
          )}
          {states.includes('mastered') && size >= SMALLEST_WITH_TICK && (
            <Path
              d={onEach('mastered', TICK)}
              fill="none"
              stroke={palette.card}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </Svg>
      )}
    </View>
  );
}
