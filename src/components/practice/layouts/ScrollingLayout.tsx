import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {RADIUS} from '../../../config/spacing';
import {useScrollRoom} from '../../../hooks/useScrollRoom';
import {Card} from '../../common/Card';
import {IfLasting} from '../../common/IfLasting';
import {MoreBelow} from '../../common/MoreBelow';
import {ColumnFrame, useColumnGap} from './ColumnFrame';
import {InputPanel} from './InputPanel';
import type {LayoutProps} from './types';

/** Of the room, how much the end of the work keeps when something follows it. */
const WORK_SHARE = 0.3;

/** For large text: all that is read scrolls as one, between the top bar and the input. */
export function ScrollingLayout({
  open,
  hasSky,
  onMakeRoom,
  ...parts
}: LayoutProps) {
  const scroller = useRef<ScrollView>(null);
  const heights = useRef({room: 0, content: 0, afterWork: 0});
  const {scrollProps, hasMoreBelow} = useScrollRoom(handleResize, open.id);
  const {problem, steps, feedback} = open.work;
  const options =
    problem.expected.kind === 'choice' && !parts.ask && parts.answer;
  const hasNews =
    steps.length > 0 ||
    [feedback, parts.help, parts.note, parts.ask, parts.scratchpad].some(
      Boolean,
    );
  const hasPanel = !parts.scratchpad && (parts.note || parts.ask || options);
  const spaced = {marginTop: useColumnGap()};

  function handleResize(change: Partial<typeof heights.current>) {
    const {room, content, afterWork} = Object.assign(heights.current, change);
    if (hasNews) {
      const y = Math.max(0, content - afterWork - room * WORK_SHARE);
      scroller.current?.scrollTo({y, animated: false});
    }
  }

  return (
    <ColumnFrame
      open={open}
      hasSky={hasSky}
      isScratching={parts.scratchpad !== false}
      columnStyle={[styles.shrinking, !hasSky && styles.filling]}
      dock={
        <>
          {!options && parts.answer}
          {parts.keypad}
          {parts.actions}
        </>
      }>
      <View
        style={[
          styles.shrinking,
          parts.board !== false && !hasSky && styles.aboveBoard,
          !hasSky && styles.fill,
        ]}>
        <ScrollView
          key={open.id}
          ref={scroller}
          {...scrollProps}
          style={styles.window}
          // A card that holds Close stays put, and its page scrolls inside it.
          contentContainerStyle={!hasSky && styles.fill}>
          <Card isTight style={[styles.card, !hasSky && styles.fill]}>
            {parts.page}
          </Card>
          <View
            onLayout={event =>
              handleResize({afterWork: event.nativeEvent.layout.height})
            }>
            {parts.help && <View style={spaced}>{parts.help}</View>}
            {hasPanel && (
              <InputPanel style={[styles.panel, spaced]}>
                {parts.note}
                {parts.ask}
                {options}
              </InputPanel>
            )}
            {parts.moves && (
              <Card isTight style={[styles.card, spaced]}>
                {parts.moves}
              </Card>
            )}
          </View>
        </ScrollView>
        {hasMoreBelow && (
          <IfLasting>
            <MoreBelow onMakeRoom={onMakeRoom} style={styles.more} />
          </IfLasting>
        )}
      </View>
      {parts.board && <Card style={styles.board}>{parts.board}</Card>}
      {parts.scratchpad && (
        <View style={styles.scratchpad}>{parts.scratchpad}</View>
      )}
    </ColumnFrame>
  );
}

const styles = StyleSheet.create({
  filling: {height: '100%'},
  fill: {flex: 1},
  shrinking: {flexShrink: 1},
  aboveBoard: {minHeight: '36%'},
  window: {borderRadius: RADIUS.card},
  card: {boxShadow: 'none'},
  panel: {padding: 8},
  more: {right: 8, bottom: 8},
  board: {flexShrink: 1, minHeight: 214, padding: 4},
  scratchpad: {flexGrow: 1, flexShrink: 1, flexBasis: '64%'},
});
