import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {usePalette} from '../../hooks/usePalette';

interface SegmentedProgressProps {
  /** One segment makes a plain bar. */
  segments: number;
  /** 2.5 fills two segments and half of the third. */
  filled: number;
  /** Leave it out where words beside the bar say the same. */
  label?: string;
  isOnScenery?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedProgress({
  segments,
  filled,
  label,
  isOnScenery,
  style,
}: SegmentedProgressProps) {
  const palette = usePalette();
  const track = isOnScenery ? palette.glass : palette.divider;
  const fill = isOnScenery ? palette.amber : palette.primary;
  const shares = Array.from({length: segments}, (_, index) =>
    Math.min(1, Math.max(0, filled - index)),
  );
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * filled) / segments)}
      style={[styles.row, style]}>
      {shares.map((share, index) => (
        <View
          key={index}
          style={[styles.track, {backgroundColor: share === 1 ? fill : track}]}>
          {share > 0 && share < 1 && (
            <View
              style={[
                styles.fill,
                {width: `${share * 100}%`, backgroundColor: fill},
              ]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 4},
  track: {flex: 1, height: 8, borderRadius: 4, overflow: 'hidden'},
  fill: {height: 8, borderRadius: 4},
});
