import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {KEYPAD_COLUMNS} from '../../config/entry';
import {t} from '../../i18n';
import {Icon} from '../common/Icon';
import {Lipped} from '../common/Lipped';
import {keyPlace} from './KeypadKey';

interface HideKeyProps {
  gap: number;
  isInAmberRow: boolean;
  onPress(): void;
}

export const HideKey = memo(function HideKey({
  gap,
  isInAmberRow,
  onPress,
}: HideKeyProps) {
  return (
    <Lipped
      kind="keyAlt"
      aria-label={t('keypad.hide')}
      onPress={onPress}
      style={[keyPlace(gap), isInAmberRow && styles.oneColumn]}>
      <Icon name="keyboard" size={20} />
      <View style={styles.chevron}>
        <Icon name="chevronDown" size={14} strokeWidth={3} />
      </View>
    </Lipped>
  );
});

const styles = StyleSheet.create({
  oneColumn: {flexGrow: 0, flexBasis: `${100 / KEYPAD_COLUMNS}%`},
  chevron: {marginVertical: -3},
});
