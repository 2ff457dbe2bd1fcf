import {StyleSheet, Text, type TextProps} from 'react-native';

/** Unseen words that lie over their parent, for a screen reader to read in its place. */
export function SpokenText(textProps: TextProps) {
  return <Text allowFontScaling={false} style={styles.unseen} {...textProps} />;
}

const styles = StyleSheet.create({
  // Not opacity 0, which VoiceOver skips.
  unseen: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    // Android takes `transparent` for no color at all, and draws the text black.
    color: 'rgba(255, 255, 255, 0)',
    pointerEvents: 'none',
  },
});
