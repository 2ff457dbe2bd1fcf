import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TARGET} from '../../config/spacing';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A flat control, large enough for a thumb, that dims while it is pressed. */
export function Tappable({style, ...pressableProps}: TappableProps) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TARGET, minHeight: MIN_TARGET, userSelect: 'none'},
  pressed: {opacity: 0.7},
});
