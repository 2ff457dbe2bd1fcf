import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {ColorName} from '../../config/palette';
import {usePalette} from '../../hooks/usePalette';
import {UNITS_PER_EM, type Outline} from '../../typeset/outline';

interface OutlineViewProps {
  outline: Outline;
  /** Points to an em. */
  size: number;
  color?: ColorName;
  /** Drawn under the ink, in the outline's own units. */
  children?: ReactNode;
}

/** Silent to screen readers, for which its parent speaks. */
export const OutlineView = memo(function OutlineView({
  outline,
  size,
  color = 'ink',
  children,
}: OutlineViewProps) {
  const palette = usePalette();
  const {width, ascent, descent, path} = outline;
  const unit = size / UNITS_PER_EM;
  return (
    <Svg
      aria-hidden
      width={Math.ceil(width * unit)}
      height={Math.ceil((ascent + descent) * unit)}
      viewBox={`0 ${-ascent} ${width} ${ascent + descent}`}
      style={styles.drawing}>
      {children}
      <Path d={path} fill={palette[color]} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  // In too narrow a parent the drawing scales down whole, and so never clips.
  drawing: {maxWidth: '100%', pointerEvents: 'none'},
});
