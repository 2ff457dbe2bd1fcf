import {StyleSheet, View} from 'react-native';
import {sceneColors} from '../../config/scenery';
import {COLUMN_WIDTH, SPACE} from '../../config/spacing';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {useSizes} from '../../hooks/useSizes';
import {Scenery} from './Scenery';
import {ScrollPage} from './ScrollPage';
import type {FrameProps} from './types';

/** Of the width, how much the cards take. A page that cannot scroll needs more. */
const CARDS_SHARE = {scrolling: 0.58, fixed: 0.86};
/** How far the sky of a scene reaches up behind a hero. */
const SKY_REACH = 12;

/** The scenery stands like a poster on the left, and the cards run down the right. */
export function SidewaysFrame({
  legIndex,
  topBar,
  hero,
  scrolls = true,
  dock,
  children,
}: FrameProps) {
  const {belowTopBar, left, right, bottom} = useScreenEdges();
  const {width, gutter} = useSizes();
  const {top, near} = sceneColors(legIndex);
  const share = CARDS_SHARE[scrolls ? 'scrolling' : 'fixed'];
  const side = {
    width: Math.min(COLUMN_WIDTH, (width - left - right) * share),
    marginRight: right - gutter,
  };
  const heroPlace = {
    paddingTop: belowTopBar,
    paddingLeft: left,
    paddingRight: gutter,
  };
  const cardsPlace = {
    paddingTop: belowTopBar,
    paddingHorizontal: gutter,
    paddingBottom: dock ? gutter : bottom,
  };
  const cards = (
    <View
      style={[styles.cards, cardsPlace, scrolls ? styles.grow : styles.fill]}>
      {children}
    </View>
  );
  return (
    <View style={[styles.screen, {backgroundColor: near}]}>
      {topBar}
      <View style={[styles.fill, {backgroundColor: top}]}>
        {hero ? <View style={[styles.hero, heroPlace]}>{hero}</View> : null}
        <View style={styles.fill}>
          <Scenery legIndex={legIndex} hasTitle={Boolean(hero)} />
        </View>
      </View>
      <View style={side}>
        {scrolls ? (
          <ScrollPage skyColor={near} cutColor={dock ? near : undefined}>
            {cards}
          </ScrollPage>
        ) : (
          cards
        )}
        {dock}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  grow: {flexGrow: 1},
  hero: {zIndex: 1, marginBottom: -SKY_REACH},
  cards: {justifyContent: 'center', gap: SPACE.cardGap},
});
