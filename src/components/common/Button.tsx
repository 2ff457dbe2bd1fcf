import {StyleSheet} from 'react-native';
import {useSizes} from '../../hooks/useSizes';
import {Icon, type IconName} from './Icon';
import {Label} from './Label';
import {Lipped, inkOf, type LippedProps} from './Lipped';

interface ButtonProps extends Omit<LippedProps, 'children' | 'faceStyle'> {
  label: string;
  icon?: IconName;
  iconAfter?: IconName;
}

export function Button({label, icon, iconAfter, ...lippedProps}: ButtonProps) {
  const {buttonHeight} = useSizes();
  const ink = inkOf(lippedProps.kind, lippedProps.disabled);
  return (
    <Lipped
      aria-label={label}
      height={buttonHeight}
      faceStyle={styles.face}
      {...lippedProps}>
      {icon && <Icon name={icon} color={ink} strokeWidth={2.4} />}
      <Label variant="button" color={ink} centered style={styles.label}>
        {label}
      </Label>
      {iconAfter && <Icon name={iconAfter} color={ink} strokeWidth={2.4} />}
    </Lipped>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  label: {flexShrink: 1},
});
