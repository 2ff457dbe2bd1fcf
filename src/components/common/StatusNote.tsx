import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../config/palette';
import {RADIUS} from '../../config/spacing';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {usePalette} from '../../hooks/usePalette';
import {Icon, type IconName} from './Icon';
import {Label} from './Label';

const TONES = {
  good: {icon: 'check', fill: 'rightTint', ink: 'right'},
  waiting: {icon: 'clock', fill: 'tint', ink: 'accent'},
  caution: {icon: 'warning', fill: 'amberTint', ink: 'amberInk'},
  bad: {icon: 'warning', fill: 'wrongTint', ink: 'wrong'},
} satisfies Record<string, {icon: IconName; fill: ColorName; ink: ColorName}>;

export type StatusTone = keyof typeof TONES;

interface StatusNoteProps {
  tone: StatusTone;
  text: string;
}

/** Says how something turned out, on a card and to a screen reader. */
export function StatusNote({tone, text}: StatusNoteProps) {
  const palette = usePalette();
  const {icon, fill, ink} = TONES[tone];
  useAnnouncement(text);
  return (
    <View style={[styles.note, {backgroundColor: palette[fill]}]}>
      <Icon name={icon} color={ink} size={20} strokeWidth={2.4} />
      <Label variant="caption" weight="medium" color={ink} style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: 10,
    padding: 11,
    borderRadius: RADIUS.key,
  },
  text: {flex: 1},
});
