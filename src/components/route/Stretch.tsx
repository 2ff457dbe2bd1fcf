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

/** One stop over its own scenery, with its share of the trail that winds through. */
export function Stretch({stop, currentPlace, height, onPress}: StretchProps) {
  const {t} = useTranslation();
  const {width} = useSizes();
  const edges = useScreenEdges();
  const {place, leg} = stop;
  const isHere = place === currentPlace;
  const isOnLeft = place % 2 === 1;

  const routeWidth = Math.min(ROUTE_WIDTH, width - 2 * (edges.left + 4));
  const swing = ((routeWidth - MARKER_SIZE) / 2) * (isOnLeft ? -1 : 1);
  const [x, otherX, y] = [width / 2 + swing, width / 2 - swing, height / 2];
  // Both curves run upward, so that their dots match those of the next stretch.
  const fromBelow = `M${otherX} ${y + height}C${otherX} ${height * 0.8} ${x} ${height * 1.2} ${x} ${y}`;
  const onward = `M${x} ${y}C${x} ${height * -0.2} ${otherX} ${height * 0.2} ${otherX} ${y - height}`;

  return (
    <View style={[styles.stretch, {height}]}>
      {leg && <Scenery legIndex={place} />}
      {leg && <Fade edge="top" color={sceneColors(Math.min(place + 1, LEGS.length)).near} height={height / 5} />}
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <TrailLine path={fromBelow} width={11} isWalked={place <= currentPlace} />
        {leg && <TrailLine path={onward} width={11} isWalked={place < currentPlace} />}
      </Svg>
      <Tappable
        aria-label={speakStop(stop, isHere, t)}
        disabled={!onPress}
        onPress={onPress}
        style={[styles.stop, {width: routeWidth, flexDirection: isOnLeft ? 'row' : 'row-reverse'}]}>
        {isHere ? <ClimberMarker /> : <StopMarker stop={stop} />}
        <StopSign stop={stop} isHere={isHere} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  stretch: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: sceneColors(LEGS.length).near},
  stop: {alignItems: 'center', gap: 12, borderRadius: RADIUS.card},
});
