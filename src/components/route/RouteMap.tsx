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
import {t} from '../../i18n';
import {Pill} from '../common/Pill';
import {TopBar} from '../common/TopBar';
import {Fade} from '../scenery/Fade';
import {currentPlace, stopsOf} from './stops';
import {SightContext} from './sight';
import {Stretch} from './Stretch';
import {stretchShape} from './stretchShape';
import {useRouteScroll} from './useRouteScroll';

interface RouteMapProps {
  climb: Climb;
  isUnlocked: boolean;
  onLeg(leg: Leg): void;
  onFinalTest(): void;
  onBack(): void;
}

const HEM_HEIGHT = 20;

/** The route scrolls below the top bar, since a sign's words would show through its pills. */
export function RouteMap({
  climb,
  isUnlocked,
  onLeg,
  onFinalTest,
  onBack,
}: RouteMapProps) {
  const {belowTopBar} = useScreenEdges();
  const insets = useSafeAreaInsets();
  const screen = useSizes();
  const shape = stretchShape(useTextScale());
  const {height, markerY} = shape;
  const stops = stopsOf(climb, isUnlocked).reverse();
  const here = currentPlace(climb, isUnlocked);
  const count = {reached: climb.standing.camps.length, total: LEGS.length};

  const {list, listProps, sight} = useRouteScroll({
    stops: stops.length,
    stretchHeight: height,
    room: screen.height - belowTopBar,
    middle: (stops.length - here) * height + markerY,
  });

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
            {...listProps}
            ref={list}
            data={stops}
            bounces={false}
            keyExtractor={stop => String(stop.place)}
            ListFooterComponent={
              <View style={[styles.shore, {height: insets.bottom}]} />
            }
            renderItem={({item}) => (
              <Stretch
                stop={item}
                currentPlace={here}
                shape={shape}
                onLeg={onLeg}
                onFinalTest={nextCamp(climb.standing) ? undefined : onFinalTest}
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
