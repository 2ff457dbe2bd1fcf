import {Platform, type TextStyle} from 'react-native';
import {
  FACES,
  MAX_TEXT_SCALE,
  TYPE_SCALE,
  scaledSize,
  type TextVariant,
  type Weight,
} from '../config/typography';
import {useTextScale} from './useTextScale';

export interface TypeOptions {
  variant?: TextVariant;
  weight?: Weight;
  size?: number;
  /** Limits growth where the space is fixed, as on a key. */
  maxScale?: number;
}

// Phones fill in missing letters from the system font; a browser must be told to.
const FALLBACK = Platform.select({web: ', system-ui, sans-serif', default: ''});

/** Already scaled, so it goes with `allowFontScaling={false}`. */
export function useTypeStyle({
  variant = 'body',
  weight,
  size,
  maxScale = MAX_TEXT_SCALE,
}: TypeOptions): TextStyle {
  const textScale = Math.min(useTextScale(), maxScale);
  const standard = TYPE_SCALE[variant];
  const fontSize = scaledSize(size ?? standard.size, textScale);
  return {
    fontFamily: FACES[weight ?? standard.weight] + FALLBACK,
    fontSize,
    lineHeight: Math.round(fontSize * standard.leading),
  };
}
