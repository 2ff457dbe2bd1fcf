import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Image, Text} from 'react-native-svg';
import type {Patch} from '../../climb/history/patches';
import {FACES} from '../../config/typography';
import {ICONS} from '../common/icons';
import {CLOTH_IMAGES} from './clothImages';
import {
  lookOf,
  PATCH_BOX,
  PATCH_VIEW_BOX,
  SHAPES,
  type PatchLook,
} from './looks';

export interface PatchArtProps extends Pick<Patch, 'id' | 'legIndex'> {
  size: number;
}

const STITCHING = '#FFF3D6';
const LARGEST_WORDS = 11.5;
/** The average capital of Fredoka with its tracking, in ems. */
const CAPITAL_WIDTH = 0.74;

function Emblem({look, size}: {look: PatchLook; size: number}) {
  const Drawing = ICONS[look.emblem];
  const side = size * 0.34;
  return (
    <>
      <View style={[styles.emblem, {top: size * 0.23}]}>
        <Drawing size={side} color={look.ribbon} strokeWidth={4} />
      </View>
      <View style={[styles.emblem, {top: size * 0.22}]}>
        <Drawing size={side} color={STITCHING} strokeWidth={2.3} />
      </View>
    </>
  );
}

/** An embroidered patch. Whatever shows it also names it, so it is silent. */
export const PatchArt = memo(function PatchArt({
  size,
  ...patch
}: PatchArtProps) {
  const look = lookOf(patch);
  const {ribbonWidth} = SHAPES[look.shape];
  const fontSize = Math.min(
    LARGEST_WORDS,
    ribbonWidth / (look.words.length * CAPITAL_WIDTH),
  );
  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox={PATCH_VIEW_BOX}>
        <Image href={CLOTH_IMAGES[patch.id]} {...PATCH_BOX} />
        <Text
          x={50}
          y={71.5 + fontSize * 0.35}
          textAnchor="middle"
          fontFamily={FACES.bold}
          fontSize={fontSize}
          letterSpacing={0.5}
          fill={STITCHING}>
          {look.words.toUpperCase()}
        </Text>
      </Svg>
      {look.scene === undefined && <Emblem look={look} size={size} />}
    </View>
  );
});

const styles = StyleSheet.create({
  emblem: {position: 'absolute', alignSelf: 'center'},
});
