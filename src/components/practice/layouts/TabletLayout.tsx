import {StyleSheet, View} from 'react-native';
import {INPUT_PANEL_WIDTH, SIDEBAR_WIDTH} from '../../../config/practice';
import {sceneColors} from '../../../config/scenery';
import {COLUMN_WIDTH} from '../../../config/spacing';
import {useScreenEdges} from '../../../hooks/useScreenEdges';
import {useSizes} from '../../../hooks/useSizes';
import {Card} from '../../common/Card';
import {Sidebar} from '../sky/Sidebar';
import {Sky} from '../sky/Sky';
import {useSceneLeg} from '../sky/useSceneLeg';
import {InputPanel} from './InputPanel';
import type {LayoutProps} from './types';

const GAP = 14;

/** Sidebar, work card and input panel, with moves and keypad both open. */
export function TabletLayout({open, ...parts}: LayoutProps) {
  const leg = useSceneLeg(open);
  const {top, left, right, bottom} = useScreenEdges();
  const {share, most} = SIDEBAR_WIDTH;
  const width = Math.min(useSizes().width * share, most);
  const inset = left + width + GAP;
  const isChoice = open.work.problem.expected.kind === 'choice';
  return (
    <View
      style={[styles.screen, {backgroundColor: sceneColors(leg.index).near}]}>
      <Sky open={open} leg={leg} inset={inset - GAP} />
      <View style={[styles.sidebar, {top, left, bottom, width}]}>
        <Sidebar leg={leg} skillId={open.work.problem.origin?.skillId} />
      </View>
      <View
        style={[
          styles.desk,
          (!isChoice || parts.scratchpad !== false) && styles.tallDesk,
          {marginLeft: inset, marginRight: right, marginBottom: bottom},
        ]}>
        <View style={styles.work}>
          <Card style={[styles.card, !isChoice && styles.spring]}>
            {parts.page}
            {parts.moves}
          </Card>
          {parts.help}
        </View>
        {parts.scratchpad && (
          <View style={styles.scratchpad}>{parts.scratchpad}</View>
        )}
        <InputPanel isAway={parts.scratchpad !== false} style={styles.input}>
          {parts.board && <Card style={styles.board}>{parts.board}</Card>}
          {parts.ask}
          {parts.answer}
          {parts.note}
          {!parts.board && <View style={styles.spring} />}
          {parts.keypad}
          {parts.actions}
        </InputPanel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  sidebar: {position: 'absolute'},
  desk: {
    flexDirection: 'row',
    flexShrink: 1,
    justifyContent: 'center',
    gap: GAP,
    marginTop: 6,
  },
  tallDesk: {minHeight: '66%'},
  work: {flex: 1, gap: GAP, maxWidth: COLUMN_WIDTH},
  card: {flexShrink: 3, padding: 20},
  spring: {flexGrow: 1},
  scratchpad: {flex: 1.4},
  input: {
    width: '46%',
    minWidth: INPUT_PANEL_WIDTH.least,
    maxWidth: INPUT_PANEL_WIDTH.most,
  },
  board: {
    flexGrow: 1,
    flexShrink: 1,
    height: 460,
    padding: 8,
    boxShadow: 'none',
  },
});
