import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {SkillState} from '../../climb/practice/skills';
import {usePalette} from '../../hooks/usePalette';

interface MasteryPipProps {
  state: SkillState;
  size?: number;
  isOnScenery?: boolean;
}

const PEAK = 'M12 3 22 21H2Z';
const HALF_PEAK = 'M12 3V21H2Z';
const TICK = 'm8.5 15.4 2.5 2.4 4.3-4.8';
const SMALLEST_WITH_TICK = 20;

/** A small peak: outlined, half full while learning, and full once mastered. */
export function MasteryPip({state, size = 14, isOnScenery}: MasteryPipProps) {
  const palette = usePalette();
  const full = isOnScenery ? palette.amber : palette.accent;
  const empty = isOnScenery ? palette.mist : palette.outline;
  const isMastered = state === 'mastered';
  const isLearning = state === 'learning';
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={PEAK}
          fill={isMastered ? full : 'none'}
          stroke={isMastered || isLearning ? full : empty}
          strokeWidth={2.4}
          strokeLinejoin="round"
        />
        {isLearning && <Path d={HALF_PEAK} fill={full} />}
        {isMastered && size >= SMALLEST_WITH_TICK && (
          <Path
            d={TICK}
            fill="none"
            stroke={palette.card}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
