import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../config/palette';
import {RADIUS} from '../../config/spacing';
import {usePalette} from '../../hooks/usePalette';
import {Icon, type IconName} from './Icon';
import {Label} from './Label';

const TONES = {
  violet: {fill: 'tint', ink: 'accent'},
  amber: {fill: 'amber', ink: 'night'},
  glass: {fill: 'glass', ink: 'white'},
} satisfies Record<string, Record<'fill' | 'ink', ColorName>>;

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  isLarge?: boolean;
}

export function Badge({label, icon, tone = 'violet', isLarge}: BadgeProps) {
  const palette = usePalette();
  const {fill, ink} = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        isLarge && styles.large,
        {backgroundColor: palette[fill]},
      ]}>
      {icon && <Icon name={icon} color={ink} size={13} strokeWidth={2.6} />}
      <Label variant={isLarge ? 'body' : 'tool'} weight="medium" color={ink}>
        {label}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
  large: {paddingHorizontal: 14, paddingVertical: 7},
});
