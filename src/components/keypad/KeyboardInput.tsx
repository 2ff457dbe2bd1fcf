import {memo, useState, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputKeyPressEvent} from 'react-native';
import {MAX_ENTRY_ATOMS} from '../../config/entry';
import {t} from '../../i18n';
import {ARROW_KEYS, typeText} from '../../typeset/entry/keyboard';
import {pressKey, type Editor} from '../../typeset/entry/press';

export interface KeyboardHandlers {
  onEdit(editor: Editor): void;
  onEnter(): void;
}

interface KeyboardInputProps extends KeyboardHandlers {
  ref: Ref<TextInput>;
}

/**
 * Android reports a hardware Backspace only as shorter text, so there is always
 * some: zero-width spaces, which a screen reader passes over.
 */
const PADDING = '\u200b'.repeat(MAX_ENTRY_ATOMS);

/** An unseen text input: the one way that React Native hears a keyboard everywhere. */
export const KeyboardInput = memo(function KeyboardInput({
  ref,
  onEdit,
  onEnter,
}: KeyboardInputProps) {
  const [text, setText] = useState(PADDING);

  function handleChangeText(changed: string) {
    onEdit(entry =>
      changed.length < text.length
        ? pressKey(entry, 'delete')
        : typeText(entry, changed.slice(text.length), text.at(-1)),
    );
    setText(changed || PADDING);
  }

  function handleKeyPress(event: TextInputKeyPressEvent) {
    const arrow = ARROW_KEYS[event.nativeEvent.key];
    if (arrow) {
      event.preventDefault();
      onEdit(entry => pressKey(entry, arrow));
    }
  }

  return (
    <TextInput
      ref={ref}
      aria-label={t('keypad.hardware')}
      accessibilityElementsHidden
      importantForAccessibility="no"
      tabIndex={-1}
      inputMode="none"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      submitBehavior="submit"
      blurOnSubmit={false}
      value={text}
      selection={{start: text.length, end: text.length}}
      onChangeText={handleChangeText}
      onKeyPress={handleKeyPress}
      onSubmitEditing={onEnter}
      style={styles.unseen}
    />
  );
});

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    pointerEvents: 'none',
  },
});
