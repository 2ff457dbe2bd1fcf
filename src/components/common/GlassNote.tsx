import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIXED_COLORS} from '../../config/palette';
import {RADIUS} from '../../config/spacing';
import {useHasLargeText} from '../../hooks/useTextScale';
import {Icon, type IconName} from './Icon';
import {Label} from './Label';

interface GlassNoteProps {
  icon: IconName;
  title?: string;
  text: string;
  children?: ReactNode;
}

/** A quiet remark on the dark ground below the scenery. */
export function GlassNote({icon, title, text, children}: GlassNoteProps) {
  const isRow = !useHasLargeText();
  return (
    <View style={[styles.note, isRow && styles.row]}>
      <Icon name={icon} color="amber" />
      <View style={isRow && styles.text}>
        {title !== undefined && (
          <Label variant="row" color="white">
            {title}
          </Label>
        )}
        <Label variant="caption" color={title ? 'mist' : 'white'}>
          {text}
        </Label>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
    backgroundColor: FIXED_COLORS.glass,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
