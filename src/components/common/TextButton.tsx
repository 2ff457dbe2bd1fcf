import {StyleSheet} from 'react-native';
import type {ColorName} from '../../config/palette';
import {Icon, type IconName} from './Icon';
import {Label} from './Label';
import {Tappable} from './Tappable';

interface TextButtonProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  disabled?: boolean;
  onPress(): void;
}

export function TextButton({
  label,
  icon,
  color = 'accent',
  disabled,
  onPress,
}: TextButtonProps) {
  const ink = disabled ? 'muted' : color;
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}>
      {icon && <Icon name={icon} color={ink} size={18} />}
      <Label weight="medium" color={ink} centered style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
  },
  label: {flexShrink: 1},
});
