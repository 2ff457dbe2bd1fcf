import {StyleSheet, View} from 'react-native';
import {sum} from 'simple-statistics';
import {clamp} from '../../../drawing/geometry';
import {ticksOf} from '../../../drawing/grid';
import {frameBands} from '../../../drawing/layout/frame';
import {AxisLine} from '../parts/AxisLine';
import {BandNames, nameHeight} from '../parts/BandNames';
import {Dots} from '../parts/Dots';
import {Paper} from '../parts/Paper';
import {seriesColor} from '../parts/series';
import type {PictureProps} from './types';

const GAP = 4;
const PITCH = {least: 8, most: 15};

/** Each value with its place in its pile, counted from 1. */
const pileUp = (values: number[]) =>
  values.map((value, index) => ({
    value,
    level: values.slice(0, index + 1).filter(other => other === value).length,
  }));

const tallestPile = (dots: {level: number}[]) =>
  Math.max(1, ...dots.map(dot => dot.level));

export function DotPlotPicture({
  figure: {axis, sets},
  width,
  height,
  fontSize,
}: PictureProps<'dot-plot'>) {
  function frameFor(setIndex: number, pileHeight: number) {
    // Sets share their axis, so its title stands under the last one only.
    const title = setIndex === sets.length - 1 ? axis.title : undefined;
    const bandHeight = pileHeight + nameHeight(sets, fontSize);
    return frameBands({width, fontSize}, {...axis, title}, 1, bandHeight);
  }

  const bareHeight = sum(
    sets.map((_, index) => frameFor(index, 0).height + GAP),
  );
  const levels = sum(sets.map(set => tallestPile(pileUp(set.values))));
  const widestPitch = width / (ticksOf(axis).length + 3);
  const tallestPitch = (height - bareHeight) / levels;
  const pitch = clamp(
    Math.min(widestPitch, tallestPitch),
    PITCH.least,
    PITCH.most,
  );
  return (
    <View style={styles.sets}>
      {sets.map((set, setIndex) => {
        const dots = pileUp(set.values);
        const frame = frameFor(setIndex, tallestPile(dots) * pitch);
        return (
          <Paper key={setIndex} size={frame}>
            <AxisLine frame={frame} />
            <BandNames frame={frame} sets={[set]} />
            <Dots
              centers={dots.map(({value, level}) => [
                frame.x(value),
                frame.bottom - 3 - (level - 0.5) * pitch,
              ])}
              color={seriesColor(setIndex)}
              radius={pitch * 0.4}
            />
          </Paper>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sets: {gap: GAP},
});
