import {LEGS, SUMMIT_M} from '../../course/route';
import {interpolate, type Bend} from '../../utils/interpolate';

/** The part of the mountain's drawing that is always in view, in its own units. */
export const MOUNTAIN_FRAME = {width: 390, top: 98, bottom: 508};

const SEA_LEVEL_Y = 480;
const SUMMIT_Y = 130;

/** For each camp: how far across it stands, and where its name fits beside it. */
const CAMP_PLACES = [
  {x: 84, name: {x: 62, y: -4}},
  {x: 146, name: {x: 30, y: 26}},
  {x: 230, name: {x: 0, y: 28}},
  {x: 282, name: {x: 12, y: 28}},
  {x: 326, name: {x: 16, y: 28}},
  {x: 288, name: {x: -40, y: 24}},
  {x: 242, name: {x: -32, y: 27}},
  {x: 210, name: {x: -46, y: 10}},
  {x: 254, name: {x: 50, y: 10}},
  {x: 302, name: {x: 34, y: 27}},
  {x: 266, name: {x: -24, y: 28}},
  {x: 278},
];

const yAt = (altitudeM: number) =>
  interpolate(altitudeM, [
    [0, SEA_LEVEL_Y],
    [SUMMIT_M, SUMMIT_Y],
  ]);

export const CAMPS = LEGS.flatMap(leg => {
  const place = CAMP_PLACES[leg.index - 1];
  return place ? {leg, ...place, y: yAt(leg.endAltitudeM)} : [];
});

export type Camp = (typeof CAMPS)[number];

/** The altitude of each bend, and how far across it lies. */
const BENDS: Bend[] = [
  [0, 44],
  [700, 116],
  ...CAMPS.map(({leg, x}): Bend => [leg.endAltitudeM, x]),
];
const BEND_ALTITUDES = BENDS.map(([altitudeM]) => altitudeM);

const xAt = (altitudeM: number) => interpolate(altitudeM, BENDS);

export function pointAt(altitudeM: number) {
  return {x: xAt(altitudeM), y: yAt(altitudeM)};
}

/** 1 where the trail leads on to the right, and −1 where it leads left. */
export function headingAt(altitudeM: number): number {
  return Math.sign(xAt(altitudeM + 1) - xAt(altitudeM));
}

/** An SVG path. */
export function trailBetween(fromM: number, toM: number): string {
  const bends = BEND_ALTITUDES.filter(bend => bend > fromM && bend < toM);
  const points = [fromM, ...bends, toM].map(
    meters => `${xAt(meters)},${yAt(meters)}`,
  );
  return `M${points.join('L')}`;
}
