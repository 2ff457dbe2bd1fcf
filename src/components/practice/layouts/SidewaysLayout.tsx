import {StyleSheet, View} from 'react-native';
import {GIVES_WAY} from '../../../config/practice';
import {useScreenEdges} from '../../../hooks/useScreenEdges';
import {Card} from '../../common/Card';
import {Scenery} from '../../scenery/Scenery';
import {Sky} from '../sky/Sky';
import {useSceneLeg} from '../sky/useSceneLeg';
import {InputPanel} from './InputPanel';
import type {LayoutProps} from './types';

const GAP = 6;

/** A phone on its side: the work on the left, and what has its turn on the right. */
export function SidewaysLayout({
  open,
  hasSky,
  hasKeypad,
  ...parts
}: LayoutProps) {
  const leg = useSceneLeg(open);
  const {top, left, right, bottom} = useScreenEdges();
  const {kind} = open.work.problem.expected;
  const isScratching = parts.scratchpad !== false;
  const isDrawn = kind === 'drawn' && !parts.ask;
  // In the keypad's place, a note takes nothing from the problem.
  const isNoteOnRight = kind === 'typed' && !hasKeypad;
  const turn = parts.moves || parts.board;
  const canScroll =
    kind === 'choice' || (isNoteOnRight && parts.note !== false);
  const reach = !hasSky && styles.growing;
  return (
    <View style={[styles.screen, {paddingBottom: bottom}]}>
      <Scenery legIndex={leg.index} />
      <View style={styles.half}>
        <Sky open={open} leg={leg} isBare isCovered={!hasSky} />
        <View style={[styles.work, reach, {marginLeft: left}]}>
          <Card isTight style={[styles.page, reach]}>
            {parts.page}
          </Card>
          <InputPanel isAway={isScratching} style={styles.shrinking}>
            {parts.ask}
            {isDrawn && parts.answer}
            {!isNoteOnRight && parts.note}
            {parts.actions}
          </InputPanel>
        </View>
      </View>
      <View
        style={[
          styles.half,
          styles.turn,
          {marginTop: top, marginRight: right},
        ]}>
        {parts.help}
        {turn && (
          <Card
            isTight
            style={[
              styles.shrinking,
              parts.moves ? styles.page : styles.board,
            ]}>
            {turn}
          </Card>
        )}
        {parts.scratchpad}
        <InputPanel
          isAway={isScratching || isDrawn}
          style={canScroll && styles.shrinking}>
          {!isDrawn && parts.answer}
          {isNoteOnRight && parts.note}
          {parts.keypad}
        </InputPanel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
  half: {flex: 1},
  work: {flexShrink: 1, gap: GAP, marginRight: GAP},
  turn: {justifyContent: 'flex-end', gap: GAP},
  page: {flexShrink: GIVES_WAY.second, minHeight: 86},
  board: {flex: 1, paddingHorizontal: 6, paddingVertical: 6},
  growing: {flexGrow: 1},
  shrinking: {flexShrink: 1},
});
