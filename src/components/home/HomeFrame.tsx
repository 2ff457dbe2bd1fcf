import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Standing} from '../../climb/types';
import {FIXED_COLORS} from '../../config/palette';
import {BRAND_SCENE, sceneColors} from '../../config/scenery';
import {COLUMN_WIDTH, RADIUS} from '../../config/spacing';
import type {Leg} from '../../course/route';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {useSizes} from '../../hooks/useSizes';
import {useHasLargeText} from '../../hooks/useTextScale';
import {Fade} from '../scenery/Fade';
import {ScrollPage} from '../scenery/ScrollPage';
import {Altimeter} from './Altimeter';
import {Mountain} from './Mountain';

interface HomeFrameProps {
  standing: Standing;
  leg: Leg;
  topBar: ReactNode;
  children: ReactNode;
}

const {top: SKY, near: GROUND} = sceneColors(BRAND_SCENE);
const LEAST_MOUNTAIN_HEIGHT = 270;
const SIDEBAR_WIDTH = 400;

/** The mountain, with the cards below it or, in landscape, beside it. */
export function HomeFrame({standing, leg, topBar, children}: HomeFrameProps) {
  const edges = useScreenEdges();
  const {width, hasTwoColumns} = useSizes();
  const hasLargeText = useHasLargeText();
  const altimeter = (
    <Altimeter
      altitudeM={standing.altitudeM}
      leg={leg}
      style={{
        marginTop: edges.belowTopBar + 4,
        marginLeft: edges.left + 8,
        maxWidth:
          hasLargeText && !hasTwoColumns
            ? undefined
            : width / (hasTwoColumns ? 4 : 2),
      }}
    />
  );

  if (hasTwoColumns) {
    const sidebarWidth = Math.min(SIDEBAR_WIDTH, width * 0.46);
    const place = {
      top: edges.belowTopBar,
      right: edges.right,
      width: sidebarWidth,
    };
    return (
      <View style={styles.screen}>
        {topBar}
        <Mountain
          standing={standing}
          clearTop={edges.belowTopBar}
          clearRight={sidebarWidth + edges.right}
        />
        {altimeter}
        <ScrollView
          style={[styles.sidebar, place]}
          contentContainerStyle={[
            styles.lowered,
            {paddingBottom: edges.bottom},
          ]}>
          <View style={[styles.cards, styles.panel]}>{children}</View>
        </ScrollView>
      </View>
    );
  }

  const margins = {
    paddingLeft: edges.left,
    paddingRight: edges.right,
    paddingBottom: edges.bottom,
  };
  // Large words would cover the peak, so they get sky of their own above it.
  const clearTop = edges.belowTopBar + (hasLargeText ? 120 : 0);
  return (
    <View style={styles.screen}>
      {topBar}
      <ScrollPage skyColor={SKY}>
        <View
          style={[styles.grow, {minHeight: clearTop + LEAST_MOUNTAIN_HEIGHT}]}>
          <Mountain standing={standing} clearTop={clearTop} clearRight={0} />
          <Fade edge="bottom" color={GROUND} height={12} />
          {altimeter}
        </View>
        <View style={margins}>
          <View style={styles.cards}>{children}</View>
        </View>
      </ScrollPage>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: GROUND},
  grow: {flexGrow: 1},
  cards: {width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', gap: 8},
  sidebar: {position: 'absolute', bottom: 0},
  lowered: {flexGrow: 1, justifyContent: 'flex-end'},
  panel: {
    padding: 8,
    borderRadius: RADIUS.dock + 2,
    backgroundColor: FIXED_COLORS.pill,
  },
});
