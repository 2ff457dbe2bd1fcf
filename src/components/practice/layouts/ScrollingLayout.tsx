import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {sceneColors} from '../../../config/scenery';
import {COLUMN_WIDTH, RADIUS} from '../../../config/spacing';
import {useScreenEdges} from '../../../hooks/useScreenEdges';
import {useScrollRoom} from '../../../hooks/useScrollRoom';
import {useSizes} from '../../../hooks/useSizes';
import {Card} from '../../common/Card';
import {Dock} from '../../common/Dock';
import {MoreBelow} from '../../common/MoreBelow';
import {Sky} from '../sky/Sky';
import {useSceneLeg} from '../sky/useSceneLeg';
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
  const leg = useSceneLeg(open);
  const {gutter} = useSizes();
  const {bottom} = useScreenEdges();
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
  const gap = gutter - 2;
  const spaced = {marginTop: gap};
  const column = {
    gap,
    maxWidth: COLUMN_WIDTH + 2 * gutter,
    paddingHorizontal: gutter,
    paddingBottom: parts.scratchpad ? bottom : gap,
  };

  function handleResize(change: Partial<typeof heights.current>) {
    const {room, content, afterWork} = Object.assign(heights.current, change);
    if (hasNews) {
      const y = Math.max(0, content - afterWork - room * WORK_SHARE);
      scroller.current?.scrollTo({y, animated: false});
    }
  }

  return (
    <View
      style={[styles.screen, {backgroundColor: sceneColors(leg.index).near}]}>
      <Sky leg={leg} isCovered={!hasSky} />
      <View
        style={[
          styles.column,
          column,
          (!hasSky || parts.scratchpad !== false) && styles.filling,
        ]}>
        <View
          style={[
            styles.reading,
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
            <Card style={[styles.card, !hasSky && styles.fill]}>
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
                <Card style={[styles.card, spaced]}>{parts.moves}</Card>
              )}
            </View>
          </ScrollView>
          {hasMoreBelow && (
            <MoreBelow onMakeRoom={onMakeRoom} style={styles.more} />
          )}
        </View>
        {parts.board && <Card style={styles.board}>{parts.board}</Card>}
        {parts.scratchpad && (
          <View style={styles.scratchpad}>{parts.scratchpad}</View>
        )}
      </View>
      <Dock style={[styles.dock, parts.scratchpad !== false && styles.away]}>
        {!options && parts.answer}
        {parts.keypad}
        {parts.actions}
      </Dock>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  column: {width: '100%', flexShrink: 1, alignSelf: 'center'},
  filling: {height: '100%'},
  fill: {flex: 1},
  reading: {flexShrink: 1},
  aboveBoard: {minHeight: '36%'},
  window: {borderRadius: RADIUS.card},
  card: {paddingHorizontal: 12, paddingVertical: 10, boxShadow: 'none'},
  panel: {padding: 8},
  more: {right: 8, bottom: 8},
  board: {flexShrink: 1, minHeight: 214, padding: 4},
  scratchpad: {flexGrow: 1, flexShrink: 1, flexBasis: '64%'},
  dock: {gap: 6},
  away: {display: 'none'},
});
