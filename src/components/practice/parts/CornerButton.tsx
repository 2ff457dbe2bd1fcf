import {StyleSheet} from 'react-native';
import type {ColorName} from '../../../config/palette';
import {Icon} from '../../common/Icon';
import {Tappable} from '../../common/Tappable';

interface CornerButtonProps {
  label: string;
  color: ColorName;
  onPress(): void;
}

/** A cross at the end of a line of text. Its target reaches into the padding around it. */
export function CornerButton({label, color, onPress}: CornerButtonProps) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="x" color={color} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -8,
    marginRight: -10,
  },
});
