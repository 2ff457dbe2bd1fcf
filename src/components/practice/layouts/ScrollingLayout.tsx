import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sceneColors} from '../../../config/scenery';
import {COLUMN_WIDTH} from '../../../config/spacing';
import {useScreenEdges} from '../../../hooks/useScreenEdges';
import {useSizes} from '../../../hooks/useSizes';
import {Card} from '../../common/Card';
import {Dock} from '../../common/Dock';
import {Sky} from '../sky/Sky';
import {useSceneLeg} from '../sky/useSceneLeg';
import {InputPanel} from './InputPanel';
import type {LayoutProps} from './types';

/** Of the room, how much the end of the work keeps when something follows it. */
const WORK_SHARE = 0.3;

/** For large text or a very short phone: all that is read scrolls as one, above the input. */
export function ScrollingLayout({open, ...parts}: LayoutProps) {
  const leg = useSceneLeg(open);
  const {gutter} = useSizes();
  const {bottom} = useScreenEdges();
  const insets = useSafeAreaInsets();
  const colors = sceneColors(leg.index);
  const scroller = useRef<ScrollView>(null);
  const heights = useRef({room: 0, content: 0, afterWork: 0});
  const {problem, steps, feedback} = open.work;
  const options =
    problem.expected.kind === 'choice' && !parts.ask && parts.answer;
  const hasNews =
    steps.length > 0 ||
    [
      feedback,
      parts.help,
      parts.note,
      parts.ask,
      parts.board,
      parts.scratchpad,
    ].some(Boolean);
  const column = [styles.column, {gap: gutter, padding: gutter}];

  function showNews() {
    const {room, content, afterWork} = heights.current;
    const y = Math.max(0, content - afterWork - room * WORK_SHARE);
    scroller.current?.scrollTo({y, animated: false});
  }

  function handleResize(change: Partial<typeof heights.current>) {
    Object.assign(heights.current, change);
    if (hasNews) {
      showNews();
    }
  }

  return (
    <View style={[styles.screen, {backgroundColor: colors.near}]}>
      <ScrollView
        key={open.id}
        ref={scroller}
        bounces={false}
        keyboardShouldPersistTaps="always"
        onLayout={event =>
          handleResize({room: event.nativeEvent.layout.height})
        }
        onContentSizeChange={(_, content) => handleResize({content})}
        contentContainerStyle={styles.page}
        style={styles.reading}>
        <Sky leg={leg} />
        <View style={[column, styles.above]}>
          <Card>{parts.page}</Card>
        </View>
        <View
          onLayout={event =>
            handleResize({afterWork: event.nativeEvent.layout.height})
          }
          style={column}>
          {parts.help}
          {!parts.scratchpad && (parts.note || parts.ask || options) && (
            <InputPanel>
              {parts.note}
              {parts.ask}
              {options}
            </InputPanel>
          )}
          {parts.moves && <Card>{parts.moves}</Card>}
        </View>
      </ScrollView>
      <View
        style={[
          styles.statusBar,
          {height: insets.top, backgroundColor: colors.top},
        ]}
      />
      {parts.board && (
        <View style={[column, styles.board]}>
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
  above: {paddingTop: 0, paddingBottom: 0},
  board: {flexShrink: 1, maxHeight: '58%'},
  boardCard: {flexShrink: 1, padding: 4},
  scratchpad: {flex: 2},
  dock: {gap: 6},
  away: {display: 'none'},
});
