import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sceneColors} from '../../../config/scenery';
import {COLUMN_WIDTH} from '../../../config/spacing';
import {useScreenEdges} from '../../../hooks/useScreenEdges';
import {useSizes} from '../../../hooks/useSizes';
import {Card} from '../../common/Card';
import {Dock} from '../../common/Dock';
import {MoreBelow} from '../../common/MoreBelow';
import {useScrollRoom} from '../../../hooks/useScrollRoom';
import {Sky} from '../sky/Sky';
import {useSceneLeg} from '../sky/useSceneLeg';
import {InputPanel} from './InputPanel';
import type {LayoutProps} from './types';

/** Of the room, how much the end of the work keeps when something follows it. */
const WORK_SHARE = 0.3;

/** For large text or a very short phone: all that is read scrolls as one, above the input. */
export function ScrollingLayout({open, onMakeRoom, ...parts}: LayoutProps) {
  const leg = useSceneLeg(open);
  const {gutter} = useSizes();
  const {bottom, belowTopBar} = useScreenEdges();
  const insets = useSafeAreaInsets();
  const colors = sceneColors(leg.index);
  const scroller = useRef<ScrollView>(null);
  const heights = useRef({room: 0, content: 0, afterWork: 0});
  const {scrollProps, isCutAbove, hasMoreBelow} = useScrollRoom(
    handleResize,
    open.id,
  );
  const {problem, steps, feedback} = open.work;
  const options =
    problem.expected.kind === 'choice' && !parts.ask && parts.answer;
  const hasNews =
    steps.length > 0 ||
    [feedback, parts.help, parts.note, parts.ask, parts.scratchpad].some(
      Boolean,
    );
  const hasPanel = !parts.scratchpad && (parts.note || parts.ask || options);
  const column = [styles.column, {paddingHorizontal: gutter}];
  const spaced = {marginBottom: gutter};

  function showNews() {
    const {room, content, afterWork} = heights.current;
    const y = Math.max(0, content - afterWork - room * WORK_SHARE);
    scroller.current?.scrollTo({y, animated: false});
  }

  function handleResize(change: Partial<typeof heights.current>) {
    Object.assign(heights.current, change);
    if (hasNews) {
      showNews();
    } else if (parts.board) {
      // Above a board there is room for the question or the top bar, not both.
      scroller.current?.scrollTo({
        y: belowTopBar - insets.top,
        animated: false,
      });
    }
  }

  return (
    <View style={[styles.screen, {backgroundColor: colors.near}]}>
      <View style={styles.reading}>
        <ScrollView
          key={open.id}
          ref={scroller}
          {...scrollProps}
          contentContainerStyle={styles.page}>
          <Sky leg={leg} />
          <View style={column}>
            <Card style={[styles.card, spaced]}>{parts.page}</Card>
          </View>
          <View
            onLayout={event =>
              handleResize({afterWork: event.nativeEvent.layout.height})
            }
            style={column}>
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
        {isCutAbove && (
          <View
            style={[
              styles.statusBar,
              {height: insets.top, backgroundColor: colors.top},
            ]}
          />
        )}
        {hasMoreBelow && (
          <MoreBelow onMakeRoom={onMakeRoom} style={styles.more} />
        )}
      </View>
      {parts.board && (
        <View style={[column, spaced, styles.board]}>
          <Card style={styles.boardCard}>{parts.board}</Card>
        </View>
      )}
      {parts.scratchpad && (
        <View style={[column, styles.scratchpad, {paddingBottom: bottom}]}>
          {parts.scratchpad}
        </View>
      )}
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
  reading: {flex: 1, minHeight: '18%'},
  statusBar: {position: 'absolute', width: '100%'},
  page: {flexGrow: 1},
  column: {width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
  card: {paddingHorizontal: 12, paddingVertical: 10},
  panel: {padding: 8},
  more: {right: 18, bottom: 6},
  board: {flexShrink: 1, maxHeight: '58%', marginTop: 4},
  boardCard: {flexShrink: 1, padding: 4},
  scratchpad: {flex: 2},
  dock: {gap: 6},
  away: {display: 'none'},
});
