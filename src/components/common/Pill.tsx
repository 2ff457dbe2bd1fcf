import {memo} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {FIXED_COLORS} from '../../config/palette';
import {MIN_TARGET, RADIUS} from '../../config/spacing';
import {useSizes} from '../../hooks/useSizes';
import {Icon, type IconName} from './Icon';
import {Label} from './Label';
import {Tappable} from './Tappable';

/** The top bar keeps its height, so its text grows only this far. */
export const PILL_TEXT_SCALE = 1.3;
const NARROW_TEXT_SCALE = 1.1;

interface PillProps extends ViewProps {
  label: string;
  icon?: IconName;
  /** Quieter words after the label, and the first to be cut short. */
  detail?: string;
}

export function Pill({label, icon, detail, style, ...viewProps}: PillProps) {
  const {sizeClass} = useSizes();
  const maxScale =
    sizeClass === 'compact' ? NARROW_TEXT_SCALE : PILL_TEXT_SCALE;
  return (
    <View accessible style={[styles.pill, style]} {...viewProps}>
      {icon && <Icon name={icon} color="amber" size={19} />}
      <Label variant="row" color="white" maxScale={maxScale} numberOfLines={1}>
        {label}
      </Label>
      {detail !== undefined && (
        <Label
          variant="caption"
          color="white"
          maxScale={maxScale}
          numberOfLines={1}
          style={styles.detail}>
          {detail}
        </Label>
      )}
    </View>
  );
}

interface PillButtonProps {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  onPress(): void;
}

export const PillButton = memo(function PillButton({
  icon,
  label,
  onPress,
}: PillButtonProps) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.round}>
      <Icon name={icon} color="white" />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.pill,
  },
  detail: {flexShrink: 100, marginLeft: 3},
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.pill,
  },
});
