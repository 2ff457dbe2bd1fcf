import {StyleSheet, View} from 'react-native';
import {GIVES_WAY} from '../../../config/practice';
import {sceneColors} from '../../../config/scenery';
import {COLUMN_WIDTH} from '../../../config/spacing';
import {useScreenEdges} from '../../../hooks/useScreenEdges';
import {useSizes} from '../../../hooks/useSizes';
import {Card} from '../../common/Card';
import {Dock} from '../../common/Dock';
import {Kept} from '../../common/Kept';
import {TapGuard} from '../../common/TapGuard';
import {Sky} from '../sky/Sky';
import {useSceneLeg} from '../sky/useSceneLeg';
import type {LayoutProps} from './types';

/** One column that never scrolls: the scenery gives up its height first, then the card. */
export function UprightLayout({open, hasSky, ...parts}: LayoutProps) {
  const leg = useSceneLeg(open);
  const {gutter, isTight} = useSizes();
  const {bottom} = useScreenEdges();
  const gap = gutter - 2;
  const {problem, status} = open.work;
  const isChoosing = problem.expected.kind === 'choice' && status === 'open';
  const column = {
    gap,
    // Options scroll as readily as the card does; a verdict only as a last resort.
    flexShrink: isChoosing ? 1 : GIVES_WAY.second,
    maxWidth: COLUMN_WIDTH + 2 * gutter,
    paddingHorizontal: gutter,
    paddingBottom: parts.scratchpad ? bottom : gap,
  };
  return (
    <View
      style={[styles.screen, {backgroundColor: sceneColors(leg.index).near}]}>
      <Sky leg={leg} isCovered={!hasSky} />
      <View
        style={[
          styles.column,
          column,
          !hasSky && styles.growing,
          parts.scratchpad !== false && styles.filling,
        ]}>
        <Card
          style={[
            styles.card,
            isTight && styles.tightCard,
            !hasSky && styles.growing,
            parts.scratchpad !== false && styles.briefCard,
          ]}>
          {parts.page}
          <TapGuard
            scene={String(parts.moves !== false)}
            style={styles.shrinking}>
            <Kept style={styles.shrinking}>{parts.moves}</Kept>
          </TapGuard>
          {parts.board}
        </Card>
        {parts.help}
        {parts.scratchpad}
      </View>
      <Dock
        style={[
          styles.shrinking,
          isTight && styles.tightDock,
          parts.scratchpad !== false && styles.away,
        ]}>
        {parts.ask}
        {parts.answer}
        {parts.note}
        {parts.keypad}
        {parts.actions}
      </Dock>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  column: {
    width: '100%',
    minHeight: 96,
    alignSelf: 'center',
    justifyContent: 'flex-end',
  },
  growing: {flexGrow: 1},
  filling: {height: '100%'},
  card: {flexShrink: GIVES_WAY.second, paddingVertical: 14},
  tightCard: {paddingHorizontal: 12, paddingVertical: 10},
  briefCard: {maxHeight: '38%'},
  shrinking: {flexShrink: 1},
  tightDock: {gap: 6},
  away: {display: 'none'},
});
