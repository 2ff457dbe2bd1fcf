import {StyleSheet, View} from 'react-native';
import {clamp} from '../../../drawing/geometry';
import {ticksOf} from '../../../drawing/grid';
import {frameBands} from '../../../drawing/layout/frame';
import {AxisLine} from '../parts/AxisLine';
import {BandNames, nameHeight} from '../parts/BandNames';
import {Dot} from '../parts/Dot';
import {Paper} from '../parts/Paper';
import {seriesColor} from '../parts/series';
import type {PictureProps} from './types';

/** Each value with its place in its pile, counted from 1. */
const pileUp = (values: number[]) =>
  values.map((value, index) => ({
    value,
    level: values.slice(0, index + 1).filter(other => other === value).length,
  }));

export function DotPlotPicture({
  figure: {axis, sets},
  width,
  fontSize,
}: PictureProps<'dot-plot'>) {
  const pitch = clamp(width / (ticksOf(axis).length + 3), 8, 15);
  return (
    <View style={styles.sets}>
      {sets.map((set, setIndex) => {
        const dots = pileUp(set.values);
        const tallest = Math.max(1, ...dots.map(dot => dot.level));
        const bandHeight = tallest * pitch + 4 + nameHeight(sets, fontSize);
        const frame = frameBands({width, fontSize}, axis, 1, bandHeight);
        return (
          <Paper key={setIndex} size={frame}>
            <AxisLine frame={frame} />
            <BandNames frame={frame} sets={[set]} />
            {dots.map(({value, level}, index) => (
              <Dot
                key={index}
                at={[frame.x(value), frame.bottom - 3 - (level - 0.5) * pitch]}
                color={seriesColor(setIndex)}
                radius={pitch * 0.4}
              />
            ))}
          </Paper>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sets: {gap: 6},
});
