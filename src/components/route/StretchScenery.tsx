import {StyleSheet, View} from 'react-native';
import {sceneColors} from '../../config/scenery';
import {LEGS, type Leg} from '../../course/route';
import {BrandMark} from '../common/BrandMark';
import {Fade} from '../scenery/Fade';
import {Scenery} from '../scenery/Scenery';
import {NearSight} from './NearSight';
import {SCENE_HEIGHT} from './stretchShape';

const OPEN_SKY = sceneColors(LEGS.length).top;

/** A leg's scene, melting into the ground of the next. Above the last is open sky. */
export function StretchScenery({leg}: {leg?: Leg}) {
  if (!leg) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.sky]}>
        <BrandMark height={72} />
      </View>
    );
  }
  const {index} = leg;
  const above = index < LEGS.length ? sceneColors(index + 1).near : OPEN_SKY;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        {backgroundColor: sceneColors(index).near},
      ]}>
      <NearSight place={index}>
        <View style={styles.scene}>
          <Scenery legIndex={index} />
          <Fade edge="top" color={above} height={SCENE_HEIGHT / 5} />
        </View>
      </NearSight>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {alignItems: 'center', paddingTop: 40, backgroundColor: OPEN_SKY},
  scene: {height: SCENE_HEIGHT},
});
