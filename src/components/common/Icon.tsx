import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../../config/palette';
import {usePalette} from '../../hooks/usePalette';
import {ICONS} from './icons';

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({
  name,
  color = 'ink',
  size = 22,
  strokeWidth = 2,
}: IconProps) {
  const palette = usePalette();
  const Drawing = ICONS[name];
  return (
    <Drawing
      aria-hidden
      size={size}
      color={palette[color]}
      strokeWidth={strokeWidth}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({
  // A browser gives a drawing none of a view's defaults.
  icon: {position: 'relative', flexShrink: 0},
});
