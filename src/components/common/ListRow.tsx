import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../config/spacing';
import {usePalette} from '../../hooks/usePalette';
import {Icon, type IconName} from './Icon';
import {Label} from './Label';
import {Tappable} from './Tappable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Violet means work; amber means the climb. */
  tone?: 'violet' | 'amber';
  /** Takes the place of the chevron that a tappable row ends with. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  icon,
  tone = 'violet',
  trailing,
  onPress,
}: ListRowProps) {
  const palette = usePalette();
  const isAmber = tone === 'amber';
  const backgroundColor = isAmber ? palette.amberTint : palette.tint;
  const content = (
    <>
      {icon && (
        <View style={[styles.tile, {backgroundColor}]}>
          <Icon name={icon} color={isAmber ? 'amberInk' : 'accent'} />
        </View>
      )}
      <View style={styles.words}>
        <Label variant="row" weight={isAmber ? 'bold' : 'medium'}>
          {title}
        </Label>
        {detail !== undefined && (
          <Label variant="caption" color="muted">
            {detail}
          </Label>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevronRight" color="muted" />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.key,
  },
  words: {flex: 1},
});
