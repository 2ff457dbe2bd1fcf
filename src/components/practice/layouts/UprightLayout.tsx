import {StyleSheet} from 'react-native';
import {GIVES_WAY} from '../../../config/practice';
import {useSizes} from '../../../hooks/useSizes';
import {Card} from '../../common/Card';
import {Kept} from '../../common/Kept';
import {TapGuard} from '../../common/TapGuard';
import {ColumnFrame} from './ColumnFrame';
import type {LayoutProps} from './types';

/** One column that never scrolls: the scenery gives up its height first, then the card. */
export function UprightLayout({open, hasSky, ...parts}: LayoutProps) {
  const {isTight} = useSizes();
  const {problem, status} = open.work;
  const isChoosing = problem.expected.kind === 'choice' && status === 'open';
  const isScratching = parts.scratchpad !== false;
  return (
    <ColumnFrame
      open={open}
      hasSky={hasSky}
      isScratching={isScratching}
      // Options scroll as readily as the card does; a verdict only as a last resort.
      columnStyle={{flexShrink: isChoosing ? 1 : GIVES_WAY.second}}
      dockStyle={styles.shrinking}
      dock={
        <>
          {parts.ask}
          {parts.answer}
          {parts.note}
          {parts.keypad}
          {parts.actions}
        </>
      }>
      <Card
        isTight={isTight}
        style={[
          styles.card,
          !isTight && styles.roomyCard,
          !hasSky && styles.growing,
          isScratching && styles.briefCard,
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
    </ColumnFrame>
  );
}

const styles = StyleSheet.create({
  growing: {flexGrow: 1},
  card: {flexShrink: GIVES_WAY.second},
  roomyCard: {paddingVertical: 14},
  briefCard: {maxHeight: '38%'},
  shrinking: {flexShrink: 1},
});
