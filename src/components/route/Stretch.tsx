import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {sceneColors} from '../../config/scenery';
import {RADIUS} from '../../config/spacing';
import {LEGS} from '../../course/route';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {useSizes} from '../../hooks/useSizes';
import {Tappable} from '../common/Tappable';
import {Fade} from '../scenery/Fade';
import {Scenery} from '../scenery/Scenery';
import {TrailLine} from '../scenery/TrailLine';
import {ClimberMarker, MARKER_SIZE, StopMarker} from './StopMarker';
import type {Stop} from './stops';
import {StopSign} from './StopSign';
import {speakStop} from './stopWords';

interface StretchProps {
  stop: Stop;
  currentPlace: number;
  height: number;
  onPress?(): void;
}

const ROUTE_WIDTH = 520;

/** How far down its stretch a stop sits: on the ground, leaving the scene in view. */
export const MARKER_DEPTH = 0.78;

type Spot = Record<'x' | 'y', number>;

/** Always drawn upward, so that its dots match from one stretch to the next. */
function bend(from: Spot, to: Spot): string {
  const pull = (from.y - to.y) * 0.75;
  return `M${from.x} ${from.y}C${from.x} ${from.y - pull} ${to.x} ${to.y + pull} ${to.x} ${to.y}`;
}

/** One stop over its own scenery, with its share of the trail that winds through. */
export function Stretch({stop, currentPlace, height, onPress}: StretchProps) {
  const {t} = useTranslation();
  const {width} = useSizes();
  const edges = useScreenEdges();
  const {place, leg} = stop;
  const sceneIndex = Math.min(place, LEGS.length);
  const groundAbove = sceneColors(Math.min(place + 1, LEGS.length)).near;
  const isHere = place === currentPlace;
  const isOnLeft = place % 2 === 1;

  const routeWidth = Math.min(ROUTE_WIDTH, width - 2 * (edges.left + 4));
  const swing = ((routeWidth - MARKER_SIZE) / 2) * (isOnLeft ? -1 : 1);
  const marker = {x: width / 2 + swing, y: height * MARKER_DEPTH};
  const otherX = width / 2 - swing;
  const fromBelow = bend({x: otherX, y: marker.y + height}, marker);
  const onward = bend(marker, {x: otherX, y: marker.y - height});

  return (
    <View
      style={[
        styles.stretch,
        {height, paddingTop: 2 * marker.y - height},
        {backgroundColor: sceneColors(sceneIndex).near},
      ]}>
      <View style={styles.scene}>
        <Scenery legIndex={sceneIndex} />
        {leg && <Fade edge="top" color={groundAbove} height={height / 6} />}
      </View>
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
          <TrailLine path={onward} width={11} isWalked={place < currentPlace} />
        )}
      </Svg>
      <Tappable
        aria-label={speakStop(stop, isHere, t)}
        disabled={!onPress}
        onPress={onPress}
        style={[
          styles.stop,
          {width: routeWidth, flexDirection: isOnLeft ? 'row' : 'row-reverse'},
        ]}>
        {isHere ? <ClimberMarker /> : <StopMarker stop={stop} />}
        <StopSign stop={stop} isHere={isHere} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  stretch: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  scene: {position: 'absolute', top: 0, width: '100%', height: '82%'},
  stop: {alignItems: 'center', gap: 12, borderRadius: RADIUS.card},
});
