import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {nextCamp} from '../../climb/legs';
import type {Climb} from '../../climb/types';
import {FIXED_COLORS} from '../../config/palette';
import {sceneColors} from '../../config/scenery';
import {LEGS, type Leg} from '../../course/route';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {useSizes} from '../../hooks/useSizes';
import {useTextScale} from '../../hooks/useTextScale';
import {Pill} from '../common/Pill';
import {TopBar} from '../common/TopBar';
import {Fade} from '../scenery/Fade';
import {currentPlace, stopsOf, type Stop} from './stops';
import {createSight, SightContext, type Sight} from './sight';
import {Stretch} from './Stretch';
import {stretchShape} from './stretchShape';

interface RouteMapProps {
  climb: Climb;
  isUnlocked: boolean;
  onLeg(leg: Leg): void;
  onFinalTest(): void;
  onBack(): void;
}

const HEM_HEIGHT = 20;
const SCROLL_THROTTLE_MS = 50;

/** The route scrolls below the top bar, since a sign's words would show through its pills. */
export function RouteMap({
  climb,
  isUnlocked,
  onLeg,
  onFinalTest,
  onBack,
}: RouteMapProps) {
  const {t} = useTranslation();
  const {belowTopBar} = useScreenEdges();
  const insets = useSafeAreaInsets();
  const screen = useSizes();
  const shape = stretchShape(useTextScale());
  const {height, markerY} = shape;
  const stops = stopsOf(climb, isUnlocked).reverse();
  const here = currentPlace(climb, isUnlocked);
  const count = {reached: climb.standing.camps.length, total: LEGS.length};

  const stopsInView = (screen.height - belowTopBar) / height;
  const centeredOnHere =
    stops.length - here + markerY / height - stopsInView / 2;
  const firstInView = Math.max(
    0,
    Math.min(centeredOnHere, stops.length - stopsInView),
  );

  function sightFrom(stopsAbove: number): Sight {
    const highest = stops.length - stopsAbove;
    return {lowest: highest + 1 - stopsInView, highest};
  }

  const [sight] = useState(() => createSight(sightFrom(firstInView)));

  function actionFor({leg}: Stop) {
    if (leg) {
      return () => onLeg(leg);
    }
    return nextCamp(climb.standing) ? undefined : onFinalTest;
  }

  return (
    <View style={styles.screen}>
      <TopBar title={t('route.title')} onBack={onBack}>
        <Pill
          icon="tent"
          label={t('route.campCount', count)}
          role="img"
          aria-label={t('route.campsReached', count)}
        />
      </TopBar>
      <View style={[styles.route, {marginTop: belowTopBar}]}>
        <SightContext value={sight}>
          <FlatList
            data={stops}
            bounces={false}
            keyExtractor={stop => String(stop.place)}
            getItemLayout={(_, index) => ({
              index,
              length: height,
              offset: index * height,
            })}
            initialScrollIndex={firstInView}
            initialNumToRender={Math.ceil(stopsInView) + 1}
            onScroll={({nativeEvent}) =>
              sight.setState(sightFrom(nativeEvent.contentOffset.y / height))
            }
            scrollEventThrottle={SCROLL_THROTTLE_MS}
            ListFooterComponent={
              <View style={[styles.shore, {height: insets.bottom}]} />
            }
            renderItem={({item}) => (
              <Stretch
                stop={item}
                currentPlace={here}
                shape={shape}
                onPress={actionFor(item)}
              />
            )}
          />
        </SightContext>
        <Fade edge="top" color={FIXED_COLORS.night} height={HEM_HEIGHT} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: FIXED_COLORS.night},
  route: {flex: 1},
  shore: {backgroundColor: sceneColors(1).near},
});
