import type {ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {Notation} from '../../algebra/syntax/tree';
import type {ColorName} from '../../config/palette';
import {FIELD_HEIGHT, FIELD_TEXT_SCALE, MATH_SIZE} from '../../config/practice';
import {RADIUS} from '../../config/spacing';
import {usePalette} from '../../hooks/usePalette';
import {useSizes} from '../../hooks/useSizes';
import {t} from '../../i18n';
import {isStatement} from '../../typeset/entry/notation';
import type {Entry} from '../../typeset/entry/types';
import {speakEntry} from '../../typeset/speech';
import {Label} from '../common/Label';
import {EntryView} from '../math/EntryView';
import {useTypingEcho} from './useTypingEcho';

export const FIELD_TONES = {
  idle: {border: 'outline', fill: 'card'},
  active: {border: 'accent', fill: 'card'},
  correct: {border: 'right', fill: 'rightTint'},
  wrong: {border: 'wrong', fill: 'wrongTint'},
  fix: {border: 'amberInk', fill: 'amberTint'},
} satisfies Record<string, {border: ColorName; fill: ColorName}>;

interface EntryFieldProps {
  name: string;
  /** Spoken after what the field holds. */
  verdict?: string;
  entry: Entry;
  lead?: Notation;
  placeholder?: string;
  hasCaret: boolean;
  tone?: keyof typeof FIELD_TONES;
  /** Stands at the far end. */
  children?: ReactNode;
  onPress?(): void;
}

export function EntryField({
  name,
  verdict,
  entry,
  lead,
  placeholder,
  hasCaret,
  tone = hasCaret ? 'active' : 'idle',
  children,
  onPress,
}: EntryFieldProps) {
  const palette = usePalette();
  const fit = useSizes().isTight ? 'tight' : 'regular';
  const isEmpty = entry.row.length === 0;
  const {border, fill} = FIELD_TONES[tone];
  const spoken = isEmpty ? t('keypad.empty') : speakEntry(entry);
  const content = verdict ? `${spoken}. ${verdict}` : spoken;
  const look = {
    minHeight: FIELD_HEIGHT[fit],
    borderColor: palette[border],
    backgroundColor: palette[fill],
  };
  useTypingEcho(entry, hasCaret && verdict === undefined);
  return (
    <Pressable
      role="button"
      testID="math-field"
      aria-label={t('keypad.field', {name, content})}
      disabled={!onPress && !hasCaret}
      onPress={onPress}
      style={[styles.field, look, tone === 'idle' && styles.idle]}>
      <EntryView
        entry={entry}
        size={MATH_SIZE[fit].answer}
        lead={isStatement(entry) ? undefined : lead}
        hasCaret={hasCaret}
        maxScale={FIELD_TEXT_SCALE}>
        {isEmpty && placeholder !== undefined && (
          <Label
            color="muted"
            maxScale={FIELD_TEXT_SCALE}
            numberOfLines={2}
            style={styles.rest}>
            {placeholder}
          </Label>
        )}
      </EntryView>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: RADIUS.button,
    userSelect: 'none',
  },
  idle: {borderWidth: 1, paddingHorizontal: 15, paddingVertical: 4},
  rest: {flex: 1},
});
