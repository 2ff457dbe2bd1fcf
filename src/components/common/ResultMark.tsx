import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../hooks/usePalette';
import {t} from '../../i18n';
import {Icon} from './Icon';

interface ResultMarkProps {
  isRight: boolean;
  size?: number;
  /** Hides the mark from screen readers, where words beside it say the same. */
  isDecorative?: boolean;
  /** Has it spoken with the button around it, and not as a stop of its own. */
  isInControl?: boolean;
}

/** A tick in a circle or a cross in a square, so that color is never the only sign. */
export function ResultMark({
  isRight,
  size = 26,
  isDecorative = false,
  isInControl = false,
}: ResultMarkProps) {
  const palette = usePalette();
  const shape = isRight
    ? {borderRadius: size / 2, backgroundColor: palette.right}
    : {borderRadius: size / 4, backgroundColor: palette.wrong};
  return (
    <View
      accessible={!isDecorative && !isInControl}
      aria-hidden={isDecorative}
      role="img"
      aria-label={t(isRight ? 'common.right' : 'common.wrong')}
      style={[styles.mark, shape, {width: size, height: size}]}>
      <Icon
        name={isRight ? 'check' : 'x'}
        color="card"
        size={size * 0.62}
        strokeWidth={3.2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {alignItems: 'center', justifyContent: 'center'},
});
