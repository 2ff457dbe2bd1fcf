import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Destination} from '../../climb/types';
import {useActions} from '../../hooks/useActions';
import {useBackOverride} from '../../hooks/useBackOverride';
import {useSizes} from '../../hooks/useSizes';
import {t} from '../../i18n';
import type {Key} from '../../typeset/entry/keys';
import {pressKey} from '../../typeset/entry/press';
import {Button} from '../common/Button';
import {ToolButton} from '../common/ToolButton';
import {EntryField} from '../keypad/EntryField';
import {KeyboardScope} from '../keypad/KeyboardScope';
import {Keypad} from '../keypad/Keypad';
import {useIsVeryShort, useLayoutName} from '../practice/layouts/useLayoutName';
import {HomeworkFrame} from './HomeworkFrame';
import {HomeworkIntro} from './HomeworkIntro';
import {HomeworkReply} from './HomeworkReply';
import {LeaveDialog} from './LeaveDialog';
import {useHomeworkForm} from './useHomeworkForm';

interface HomeworkScreenProps {
  onGo(destination: Destination): void;
  onBack(): void;
}

const LETTERS = ['x', 'y'];
const ONE_COLUMN = ['<', '>', ','];
const ONE_ROW = ['<', '>', '|', ','];
const TWO_ROWS = ['<', '<=', '>', '>=', '|', 'mixed', 'times', '÷', ','];

/** Where the climber types a problem from class. Practice takes it from there. */
export function HomeworkScreen({onGo, onBack}: HomeworkScreenProps) {
  const {isTight} = useSizes();
  const isCramped = useLayoutName() === 'scrolling';
  const isLow = useIsVeryShort();
  const rowKeys = isTight ? ONE_ROW : TWO_ROWS;
  const {resumeHomework} = useActions();
  const {entry, reading, edit, start, clear, dismissReading} =
    useHomeworkForm(onGo);
  const [isLeaving, setIsLeaving] = useState(false);
  const isEmpty = entry.row.length === 0;
  // In large text, a reply needs the keypad's room.
  const hasKeypad = !(reading && isCramped);

  const handleKey = useCallback(
    (key: Key) => edit(typed => pressKey(typed, key)),
    [edit],
  );
  const handleResume = useCallback(
    () => onGo(resumeHomework()),
    [onGo, resumeHomework],
  );
  const handleStart = () => start();
  useBackOverride(isEmpty ? undefined : () => setIsLeaving(true));

  return (
    <KeyboardScope
      scene={`${isEmpty} ${isLeaving}`}
      hasField={!isLeaving}
      onEdit={edit}
      onEnter={handleStart}>
      <HomeworkFrame
        onBack={onBack}
        input={
          <>
            <EntryField
              name={t('homework.field')}
              entry={entry}
              placeholder={t('homework.placeholder')}
              tone={reading?.kind === 'refused' ? 'fix' : undefined}
              hasCaret={hasKeypad}
              onPress={hasKeypad ? undefined : dismissReading}
            />
            <Keypad
              letters={LETTERS}
              extraKeys={isLow ? ONE_COLUMN : rowKeys}
              isLow={isLow}
              isOpen={hasKeypad}
              onKey={handleKey}
            />
          </>
        }
        buttons={
          <View style={styles.buttons}>
            <ToolButton
              icon="eraser"
              label={t('homework.clear')}
              disabled={isEmpty}
              onPress={clear}
              style={styles.clear}
            />
            <Button
              kind="work"
              label={t('homework.start')}
              disabled={isEmpty}
              onPress={handleStart}
              style={styles.start}
            />
          </View>
        }>
        {reading ? (
          <HomeworkReply
            reading={reading}
            onChoose={start}
            onUnlock={() => onGo({screen: 'unlock'})}
          />
        ) : (
          <HomeworkIntro onResume={handleResume} />
        )}
      </HomeworkFrame>
      {isLeaving && (
        <LeaveDialog
          onStay={() => setIsLeaving(false)}
          onLeave={() => onGo({screen: 'home'})}
        />
      )}
    </KeyboardScope>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: 6},
  clear: {minWidth: 64},
  start: {flex: 1},
});
