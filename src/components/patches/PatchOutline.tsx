import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../../hooks/usePalette';
import {Icon} from '../common/Icon';
import {lookOf, PATCH_VIEW_BOX, SHAPES} from './looks';
import type {PatchArtProps} from './PatchArt';

/** The place where a patch will be sewn on. */
export function PatchOutline({size, ...patch}: PatchArtProps) {
  const {tint, outline} = usePalette();
  const {shape, emblem} = lookOf(patch);
  return (
    <View aria-hidden style={[styles.place, {width: size, height: size}]}>
      <Svg
        width={size}
        height={size}
        viewBox={PATCH_VIEW_BOX}
        style={StyleSheet.absoluteFill}>
        <Path
          d={SHAPES[shape].outline}
          fill={tint}
          stroke={outline}
          strokeWidth={1.8}
          strokeDasharray="5 4"
          strokeLinecap="round"
        />
      </Svg>
      <Icon name={emblem} color="outline" size={size * 0.32} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {alignItems: 'center', justifyContent: 'center'},
});
