import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {sceneColors} from '../../config/scenery';
import {COLUMN_WIDTH, SPACE} from '../../config/spacing';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {useSizes} from '../../hooks/useSizes';
import {Scenery, TITLE_OVERLAP} from './Scenery';

interface ScreenFrameProps {
  legIndex: number;
  topBar?: ReactNode;
  /** Stands on the sky, under the top bar. */
  hero?: ReactNode;
  /** The least scenery to leave in view above the cards. */
  sceneHeight?: number;
  /** When false, the children get all the spare height and nothing scrolls. */
  scrolls?: boolean;
  dock?: ReactNode;
  children: ReactNode;
}

/** Scenery above a column of cards. The scenery takes the spare height. */
export function ScreenFrame({
  legIndex,
  topBar,
  hero,
  sceneHeight = 120,
  scrolls = true,
  dock,
  children,
}: ScreenFrameProps) {
  const edges = useScreenEdges();
  const {isTight, sizeClass} = useSizes();
  const sides = {paddingLeft: edges.left, paddingRight: edges.right};
  const scene = {minHeight: sizeClass === 'landscape' || (isTight && !scrolls) ? sceneHeight / 3 : sceneHeight};
 const skyReach = hero ? TITLE_OVERLAP : edges.belowTopBar;
  const ground = {paddingBottom: dock ? SPACE.cardGap : edges.bottom};
  const page = (
    <>
      <View style={[scrolls && styles.grow, {backgroundColor: sceneColors(legIndex).top}]}>
<View style={[styles.hero, sides, {paddingTop: edges.belowTopBar}]}><View style={styles.column}>{hero}</View></View>
<View style={[styles.grow, scene]}><View style={[StyleSheet.absoluteFill, {top: -skyReach}]}><Scenery legIndex={legIndex} hasTitle={Boolean(hero)} /></View></View></View>
      <View style={[sides, ground, !scrolls && styles.fill]}>
        <View style={[styles.column, !scrolls && styles.fill]}>{children}</View>
      </View>
    </>
  );
  return (
    <View style={[styles.fill, {backgroundColor: sceneColors(legIndex).near}]}>
      {topBar}
      {scrolls ? (
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}>
          {page}
        </ScrollView>
      ) : (
        page
      )}
      {dock}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  hero: {zIndex: 1},
  grow: {flexGrow: 1},
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: SPACE.cardGap,
  },
});
