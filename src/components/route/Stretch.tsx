import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {RADIUS} from '../../config/spacing';
import type {Leg} from '../../course/route';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {useSizes} from '../../hooks/useSizes';
import {Tappable} from '../common/Tappable';
import {TrailLine} from '../scenery/TrailLine';
import {NearSight} from './NearSight';
import {ClimberMarker, MARKER_SIZE, StopMarker} from './StopMarker';
import type {Stop} from './stops';
import {StopSign} from './StopSign';
import {speakStop, wordsFor} from './stopWords';
import {StretchScenery} from './StretchScenery';
import {bend, type StretchShape} from './stretchShape';

interface StretchProps {
  stop: Stop;
  currentPlace: number;
  shape: StretchShape;
  onLeg(leg: Leg): void;
  /** Absent until every camp is reached. */
  onFinalTest?(): void;
}

const ROUTE_WIDTH = 520;

/** One stop over its own scenery, with its share of the trail that winds through. */
export const Stretch = memo(function Stretch({
  stop,
  currentPlace,
  shape,
  onLeg,
  onFinalTest,
}: StretchProps) {
  const {width} = useSizes();
  const edges = useScreenEdges();
  const {place, leg} = stop;
  const {height, signHeight, markerY} = shape;
  const isHere = place === currentPlace;
  const isOnLeft = place % 2 === 1;
  const words = wordsFor(stop);
  const onPress = leg ? () => onLeg(leg) : onFinalTest;

  const routeWidth = Math.min(ROUTE_WIDTH, width - 2 * (edges.left + 4));
  const swing = ((routeWidth - MARKER_SIZE) / 2) * (isOnLeft ? -1 : 1);
  const marker = {x: width / 2 + swing, y: markerY};
  const otherX = width / 2 - swing;
  const fromBelow = bend({x: otherX, y: marker.y + height}, marker);
  const onward = bend(marker, {x: otherX, y: marker.y - height});

  return (
    <View style={[styles.stretch, {height, paddingTop: height - signHeight}]}>
      <StretchScenery leg={leg} />
      <NearSight place={place}>
        <Svg
          aria-hidden
          width={width}
          height={height}
          style={StyleSheet.absoluteFill}>
          <TrailLine
            path={fromBelow}
            width={11}
            isWalked={place <= currentPlace}
          />
          {leg && (
            <TrailLine
              path={onward}
              width={11}
              isWalked={place < currentPlace}
            />
          )}
        </Svg>
      </NearSight>
      <Tappable
        aria-label={speakStop(stop, words, isHere)}
        disabled={!onPress}
        onPress={onPress}
        style={[
          styles.stop,
          {width: routeWidth, flexDirection: isOnLeft ? 'row' : 'row-reverse'},
        ]}>
        <View style={styles.marker}>
          <NearSight place={place}>
            {isHere ? <ClimberMarker /> : <StopMarker stop={stop} />}
          </NearSight>
        </View>
        <StopSign stop={stop} words={words} isHere={isHere} />
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  stretch: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  stop: {alignItems: 'center', gap: 12, borderRadius: RADIUS.card},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
