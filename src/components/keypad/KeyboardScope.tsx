import {useIsFocused} from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import {
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import {KeyboardInput, type KeyboardHandlers} from './KeyboardInput';

interface KeyboardScopeProps extends KeyboardHandlers {
  /** When this changes, the control that had the focus may be gone. */
  scene: string;
  /** Without a field to type in, keys stay with the focused control. */
  hasField: boolean;
  children: ReactNode;
}

/** Space, Enter and Tab stay with the focused control, and up and down scroll. */
const EDITING_KEY = /^(\S|Backspace|ArrowLeft|ArrowRight)$/;

/** Lets a hardware keyboard type math from anywhere in a screen. */
export function KeyboardScope({
  scene,
  hasField,
  children,
  ...handlers
}: KeyboardScopeProps) {
  const input = useRef<TextInput>(null);
  const isInFront = useIsFocused();
  const takeFocus = useCallback(() => {
    if (!input.current?.isFocused()) {
      input.current?.focus();
    }
  }, []);
  useEffect(takeFocus, [takeFocus, scene, isInFront]);

  const listeners = {
    // As on a phone, a press leaves the focus in the input.
    onMouseDown(event: SyntheticEvent) {
      event.preventDefault();
      takeFocus();
    },
    onKeyDown(event: TextInputKeyPressEvent) {
      if (hasField && EDITING_KEY.test(event.nativeEvent.key)) {
        takeFocus();
      }
    },
  };
  return (
    <View style={styles.scope} {...listeners}>
      {isInFront && <KeyboardInput ref={input} {...handlers} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scope: {flex: 1},
});
