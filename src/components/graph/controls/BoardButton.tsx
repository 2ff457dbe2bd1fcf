import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TARGET} from '../../../config/spacing';
import {Icon, type IconName} from '../../common/Icon';
import {Label} from '../../common/Label';
import {Lipped, inkOf} from '../../common/Lipped';

interface BoardButtonProps {
  /** The whole phrase, for a screen reader. */
  label: string;
  /** A word of that phrase, shown under the picture. */
  caption?: string;
  icon?: IconName;
  /** A picture in place of an icon. */
  children?: ReactNode;
  disabled?: boolean;
  onPress(): void;
}

export function BoardButton({
  label,
  caption,
  icon,
  children,
  disabled,
  onPress,
}: BoardButtonProps) {
  const ink = inkOf('chip', disabled);
  return (
    <Lipped
      kind="chip"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}>
      {icon && <Icon name={icon} color={ink} size={caption ? 18 : 22} />}
      {children}
      {caption && (
        <Label variant="tool" color={ink} maxScale={1.1} numberOfLines={1}>
          {caption}
        </Label>
      )}
    </Lipped>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexBasis: MIN_TARGET, maxWidth: 96},
});
