import type {ReactNode} from 'react';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {FIXED_COLORS} from '../../config/palette';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {MessageCard} from './MessageCard';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for the system's Back button and for Escape. */
  onDismiss(): void;
  /** The buttons, one of which must dismiss. */
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({title, message, onDismiss, children}: DialogProps) {
  const {top, bottom} = useScreenEdges();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}>
      <ScrollView
        style={styles.scrim}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.center,
          {paddingTop: top, paddingBottom: bottom},
        ]}>
        <View style={styles.card} onAccessibilityEscape={onDismiss}>
          <MessageCard title={title} message={message}>
            {children}
          </MessageCard>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: FIXED_COLORS.pill},
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
  },
  card: {width: '100%', maxWidth: 400},
});
