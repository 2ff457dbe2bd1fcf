import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  G,
  Image,
  Path,
  Rect,
  Text,
} from 'react-native-svg';
import type {Patch} from '../../climb/history/patches';
import {FIXED_COLORS} from '../../config/palette';
import {FACES} from '../../config/typography';
import {ICONS} from '../common/icons';
import {sceneImages} from '../scenery/sceneImages';
import {lookOf, SHAPES, type PatchLook} from './looks';

export interface PatchArtProps extends Pick<Patch, 'id' | 'legIndex'> {
  size: number;
}

export const PATCH_VIEW_BOX = '-4 -3 108 108';

const STITCHING = '#FFF3D6';
const LARGEST_WORDS = 11.5;
/** The average capital of Fredoka with its tracking, in ems. */
const CAPITAL_WIDTH = 0.74;

const RAYS = Array.from({length: 12}, (_, ray) => {
  const corners = [-0.13, 0.13].map(spread => {
    const angle = (ray * Math.PI) / 6 + spread;
    return `L${(50 + 70 * Math.sin(angle)).toFixed(1)} ${(42 + 70 * Math.cos(angle)).toFixed(1)}`;
  });
  return `M50 42${corners.join('')}Z`;
}).join('');
const TWILL = Array.from(
  {length: 66},
  (_, line) => `M${(line * 2.6 - 70).toFixed(1)} 100l70-100`,
).join('');

function Cloth({look}: {look: PatchLook}) {
  return (
    <>
      <Rect width={100} height={100} fill={look.cloth} />
      {look.scene === undefined ? (
        <Path d={RAYS} fill={FIXED_COLORS.white} opacity={0.12} />
      ) : (
        <Image
          href={sceneImages(look.scene).small}
          x={2}
          y={-10}
          width={96}
          height={81}
        />
      )}
      <Rect y={63} width={100} height={37} fill={look.ribbon} />
      <Path
        d="M0 63H100M0 80H100"
        stroke={look.thread}
        strokeWidth={1.2}
        strokeDasharray="2.6 2"
      />
      <Path
        d={TWILL}
        stroke={FIXED_COLORS.dim}
        strokeWidth={0.6}
        opacity={0.13}
      />
    </>
  );
}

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
  const clipId = useId();
  const look = lookOf(patch);
  const {outline, ribbonWidth} = SHAPES[look.shape];
  const fontSize = Math.min(
    LARGEST_WORDS,
    ribbonWidth / (look.words.length * CAPITAL_WIDTH),
  );
  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox={PATCH_VIEW_BOX}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={outline} />
          </ClipPath>
        </Defs>
        <Path
          d={outline}
          transform="translate(0 2.5)"
          stroke={FIXED_COLORS.dim}
          strokeWidth={7}
          strokeLinejoin="round"
          opacity={0.2}
        />
        <G clipPath={`url(#${clipId})`}>
          <Cloth look={look} />
        </G>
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
        <G fill="none" strokeLinejoin="round">
          <Path d={outline} stroke={look.thread} strokeWidth={7.5} />
          <Path
            d={outline}
            stroke={look.ribbon}
            strokeWidth={7.5}
            opacity={0.4}
          />
          <Path
            d={outline}
            stroke={look.thread}
            strokeWidth={6.4}
            strokeDasharray="1.7 0.7"
          />
          <Path
            d={outline}
            stroke={FIXED_COLORS.white}
            strokeWidth={1.6}
            strokeDasharray="1.7 0.7"
            opacity={0.4}
          />
        </G>
      </Svg>
      {look.scene === undefined && <Emblem look={look} size={size} />}
    </View>
  );
});

const styles = StyleSheet.create({
  emblem: {position: 'absolute', alignSelf: 'center'},
});
