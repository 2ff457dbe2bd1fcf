import {StyleSheet, View} from 'react-native';
import {clamp} from '../../../drawing/geometry';
import {
  horizontal,
  rectangle,
  straightPath,
  vertical,
} from '../../../drawing/layout/paths';
import {SentenceView} from '../../math/SentenceView';
import {Paper} from '../parts/Paper';
import {Trace} from '../parts/Trace';
import type {PictureProps} from './types';

const TOP = 16;
const TALLEST = 140;
const CORNER = 12;
const GAP = 8;

export function TrianglePicture({
  figure,
  width,
  height,
  fontSize,
}: PictureProps<'right-triangle'>) {
  const {labels} = figure;
  // A sliver would leave no room for its labels, so it is not drawn to scale.
  const shape = clamp(figure.height / figure.base, 0.4, 2);
  const rise = Math.min(TALLEST, height * 0.6, width * 0.5 * shape);
  const left = (width - rise / shape) / 2;
  const right = width - left;
  const bottom = TOP + rise;
  const outline = straightPath([
    ...horizontal(bottom, left, right),
    ...vertical(left, TOP, bottom),
  ]);
  const corner = straightPath(
    rectangle([left, bottom - CORNER], [left + CORNER, bottom]),
  );

  return (
    <View>
      <Paper size={{width, height: bottom + 3 * fontSize + GAP}}>
        <Trace path={corner} color="accent" width={1.5} />
        <Trace path={outline} color="accent" width={2.5} wash={0.14} />
      </Paper>
      <View style={[styles.height, {width: left - GAP, height: rise}]}>
        <SentenceView sentence={labels.height} align="right" />
      </View>
      <View
        style={[styles.hypotenuse, {left: width / 2 + GAP, height: rise / 2}]}>
        <SentenceView sentence={labels.hypotenuse} />
      </View>
      <View style={[styles.base, {top: bottom + GAP}]}>
        <SentenceView sentence={labels.base} align="center" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  height: {position: 'absolute', top: TOP, left: 0, justifyContent: 'center'},
  hypotenuse: {
    position: 'absolute',
    top: TOP,
    right: 0,
    justifyContent: 'flex-end',
  },
  base: {position: 'absolute', left: 0, right: 0},
});
