import {StyleSheet, View} from 'react-native';
import {sceneColors} from '../../config/scenery';
import {COLUMN_WIDTH, SPACE} from '../../config/spacing';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {useSizes} from '../../hooks/useSizes';
import {Scenery} from './Scenery';
import {ScrollPage} from './ScrollPage';
import type {FrameProps} from './types';

/** Scenery above a column of cards. The scenery takes the spare height. */
export function UprightFrame({
  legIndex,
  topBar,
  hero,
  sceneHeight = 120,
  scrolls = true,
  dock,
  children,
}: FrameProps) {
  const edges = useScreenEdges();
  const {isTight, sizeClass} = useSizes();
  const {top, near} = sceneColors(legIndex);
  const isShort = sizeClass === 'landscape' || (isTight && !scrolls);
  const sides = {paddingLeft: edges.left, paddingRight: edges.right};
  const uprightHeight = isTight ? sceneHeight * 0.6 : sceneHeight;
  const scene = {minHeight: isShort ? sceneHeight / 3 : uprightHeight};
  // Only the sky at the top of a scene reaches up behind a title, never its peak.
  const skyReach = hero ? scene.minHeight / 6 : edges.belowTopBar;
  const ground = {paddingBottom: dock ? SPACE.cardGap : edges.bottom};
  const page = (
    <>
      <View style={[scrolls && styles.grow, {backgroundColor: top}]}>
        <View style={[styles.hero, sides, {paddingTop: edges.belowTopBar}]}>
          {hero ? (
            <View style={[styles.column, styles.title]}>{hero}</View>
          ) : null}
        </View>
        <View style={[styles.grow, scene]}>
          <View style={[StyleSheet.absoluteFill, {top: -skyReach}]}>
            <Scenery legIndex={legIndex} hasTitle={Boolean(hero)} />
          </View>
        </View>
      </View>
      <View style={[sides, ground, !scrolls && styles.fill]}>
        <View style={[styles.column, !scrolls && styles.fill]}>{children}</View>
      </View>
    </>
  );
  return (
    <View style={[styles.fill, {backgroundColor: near}]}>
      {topBar}
      {scrolls ? (
        <ScrollPage skyColor={top} cutColor={dock ? near : undefined}>
          {page}
        </ScrollPage>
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
  title: {marginBottom: 10},
  grow: {flexGrow: 1},
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: SPACE.cardGap,
  },
});
