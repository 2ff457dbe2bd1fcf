import {scaleLinear, scaleTime} from 'd3-scale';
import {area, curveMonotoneX} from 'd3-shape';
import {endOfDay} from 'date-fns/endOfDay';
import {parseISO} from 'date-fns/parseISO';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Path, Text} from 'react-native-svg';
import type {DayAltitude} from '../../climb/history/logbook';
import {FACES, TYPE_SCALE} from '../../config/typography';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {usePalette} from '../../hooks/usePalette';
import {useTextScale} from '../../hooks/useTextScale';
import {t} from '../../i18n';

const HEIGHT = 180;
const MARGIN = 12;
const GRID_LINES = 4;
const LEAST_RANGE_M = 100;

/** A day within a level run adds nothing to the line. */
function isCorner(
  {altitudeM}: DayAltitude,
  index: number,
  days: DayAltitude[],
) {
  const neighbors = [days[index - 1], days[index + 1]];
  return neighbors.some(day => day?.altitudeM !== altitudeM);
}

export function AltitudeChart({days}: {days: DayAltitude[]}) {
  const palette = usePalette();
  const fontSize = TYPE_SCALE.tool.size * Math.min(useTextScale(), 1.5);
  const [size, measuring] = useMeasuredSize();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) {
    return null;
  }

  const [start, end] = [parseISO(first.date), endOfDay(parseISO(last.date))];
  const [from, to] = [start, end].map(date => t('logbook.day', {date}));
  const left = fontSize * 4.6;
  const right = (size?.width ?? 0) - MARGIN;
  const xAt = scaleTime([start, end], [left, right]);
  const yAt = scaleLinear(
    [0, Math.max(LEAST_RANGE_M, last.altitudeM)],
    [HEIGHT - 2 * fontSize, MARGIN],
  );

  // The first morning began at sea level, so even one day makes a slope.
  const points = [
    {time: start, altitudeM: 0},
    ...days
      .filter(isCorner)
      .map(day => ({...day, time: endOfDay(parseISO(day.date))})),
  ];
  const slope = area<(typeof points)[number]>(
    point => xAt(point.time),
    yAt(0),
    point => yAt(point.altitudeM),
  ).curve(curveMonotoneX);

  return (
    <View
      accessible
      role="img"
      aria-label={t('logbook.chart', {from, to, meters: last.altitudeM})}
      {...measuring}
      style={{height: HEIGHT}}>
      {size && (
        <Svg {...size}>
          <G
            fontFamily={FACES.regular}
            fontSize={fontSize}
            fill={palette.muted}>
            {yAt.ticks(GRID_LINES).map(meters => (
              <G key={meters} transform={`translate(0 ${yAt(meters)})`}>
                <Line x1={left} x2={right} stroke={palette.divider} />
                <Text x={left - 6} y={fontSize / 3} textAnchor="end">
                  {t('common.meters', {meters})}
                </Text>
              </G>
            ))}
            <Text x={left} y={HEIGHT - 5}>
              {from}
            </Text>
            {to !== from && (
              <Text x={right} y={HEIGHT - 5} textAnchor="end">
                {to}
              </Text>
            )}
          </G>
          <Path
            d={slope(points) ?? ''}
            fill={palette.primary}
            fillOpacity={0.2}
          />
          <Path
            d={slope.lineY1()(points) ?? ''}
            fill="none"
            stroke={palette.accent}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Circle
            cx={right}
            cy={yAt(last.altitudeM)}
            r={6}
            fill={palette.amber}
            stroke={palette.night}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
}
