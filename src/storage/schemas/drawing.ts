import {z} from 'zod/v3';
import type {Figure} from '../../drawing/figure';
import type {Drawing, Stroke, Target} from '../../drawing/types';
import {flag, number, ofKind, schemaOf, text} from './basics';

const point = z.tuple([number, number]).readonly();
const points = point.array();
const twoPoints = z.tuple([point, point]).readonly();
const numbers = number.array();
const name = text.optional();

const axis = z.object({min: number, max: number, step: number, title: name});
const endpoint = z.object({at: number, isClosed: flag}).optional();
const intervals = z.object({from: endpoint, to: endpoint}).array();

const CURVES = [
  ofKind('line', {through: twoPoints, name}),
  ofKind('half-plane', {
    through: twoPoints,
    isDashed: flag,
    inside: point,
    name,
  }),
  ofKind('parabola', {vertex: point, leading: number, name}),
] as const;

const PLACINGS = [
  ofKind('marks', {values: numbers}),
  ofKind('intervals', {intervals}),
  ofKind('points', {points}),
] as const;

const plot = z.discriminatedUnion('kind', [
  ...CURVES,
  ofKind('dots', {
    points,
    isOpen: flag.optional(),
    showsPairs: flag.optional(),
    name,
  }),
  ofKind('path', {points, name}),
  ofKind('exponential', {scale: number, base: number, shift: number, name}),
]);

const BOARDS = [
  ofKind('graph', {grid: z.object({x: axis, y: axis}), plots: plot.array()}),
  ofKind('number-line', {
    axis,
    marks: numbers.optional(),
    intervals: intervals.optional(),
  }),
] as const;

const five = z.tuple([number, number, number, number, number]).readonly();

export const board = z.discriminatedUnion('kind', BOARDS);

export const figure = schemaOf<Figure>()(
  z.discriminatedUnion('kind', [
    ...BOARDS,
    ofKind('table', {
      rows: text.array().array(),
      headings: z.enum(['top', 'left', 'both']),
    }),
    ofKind('mapping', {pairs: points}),
    ofKind('dot-plot', {axis, sets: z.object({name, values: numbers}).array()}),
    ofKind('box-plot', {axis, sets: z.object({name, five}).array()}),
    ofKind('histogram', {axis, counts: numbers, countTitle: text}),
    ofKind('right-triangle', {
      base: number,
      height: number,
      labels: z.object({base: text, height: text, hypotenuse: text}),
    }),
  ]),
);

export const target = schemaOf<Target>()(
  z
    .discriminatedUnion('kind', [
      ...PLACINGS,
      ...CURVES,
      ofKind('fit', {scatter: points}),
    ])
    .and(z.object({curve: plot.optional()})),
);

export const drawing = schemaOf<Drawing>()(
  z
    .discriminatedUnion('kind', [
      ...PLACINGS,
      ofKind('curve', {
        stroke: points,
        handles: twoPoints.optional(),
        isDashed: flag.optional(),
        inside: point.optional(),
      }),
    ])
    .array(),
);

export const stroke = schemaOf<Stroke>()(z.object({points}));
