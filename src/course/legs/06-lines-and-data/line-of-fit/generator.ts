import {endsOf, mapPair} from '../../../../drawing/geometry';
import {bestGridLine} from '../../../../drawing/plots';
import {fill, graphOf, pairOf} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import {drawSetting, SCATTER_STORIES, scatterAbout} from '../scatter';
import words from './words.json';

/** By how many squares the three dots beside an end dot miss the trend. */
const CLOSE = [0.5, 0.5, 1];
const LOOSE = [0.5, 1, 1];

/** Each end dot misses against its neighbors, so that joining the ends is a poor fit. */
function drawMisleadingMisses(random: Random, sizes: number[]): number[] {
  const side = random.signed(1, 1);
  const neighborsOn = (sign: number) =>
    random.shuffle(sizes).map(size => sign * size);
  return [side, ...neighborsOn(-side), 0, ...neighborsOn(side), -side];
}

function fitOf(stories: typeof SCATTER_STORIES, missSizes: number[]): Draw {
  return random => {
    const {story, isRising, grid, trend, place} = drawSetting(random, stories);
    const scatter = scatterAbout(
      trend,
      drawMisleadingMisses(random, missSizes),
    ).map(place);
    const best = bestGridLine(grid, scatter);
    const mirrored = mapPair(best, ([x, y]) => [grid.x.max - x, y]);
    const {rise, fall, ...said} = words;
    return {
      ...fill(said, {
        trend: isRising ? rise : fall,
        first: pairOf(best[0]),
        second: pairOf(best[1]),
      }),
      text: story.intro,
      expected: {
        kind: 'drawn',
        board: graphOf([{kind: 'dots', points: scatter}], grid),
        targets: [{kind: 'fit', scatter}],
      },
      mistakes: [
        {id: 'fit-forced', targets: [{kind: 'line', through: endsOf(scatter)}]},
        {id: 'slope-sign', targets: [{kind: 'line', through: mirrored}]},
      ],
    };
  };
}

export const lineOfFit: SkillGenerator = {
  easy: fitOf(
    SCATTER_STORIES.filter(story => story.isRising),
    CLOSE,
  ),
  medium: fitOf(
    SCATTER_STORIES.filter(story => !story.isRising),
    CLOSE,
  ),
  hard: fitOf(
    SCATTER_STORIES.filter(story => story.across.step !== 1),
    LOOSE,
  ),
};
