import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '../../config/palette';
import {usePalette} from '../../hooks/usePalette';
import {useTypeStyle, type TypeOptions} from '../../hooks/useTypeStyle';

export interface LabelProps extends TextProps, TypeOptions {
  color?: ColorName;
  centered?: boolean;
}

/** All of the app's text but its math. */
export function Label({
  variant,
  weight,
  size,
  maxScale,
  color = 'ink',
  centered,
  style,
  ...textProps
}: LabelProps) {
  const palette = usePalette();
  const typeStyle = useTypeStyle({variant, weight, size, maxScale});
  return (
    <Text
      allowFontScaling={false}
      style={[
        typeStyle,
        {color: palette[color]},
        variant === 'overline' && styles.overline,
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  overline: {textTransform: 'uppercase', letterSpacing: 1.1},
  centered: {textAlign: 'center'},
});
