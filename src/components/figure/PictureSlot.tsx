import type {ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {FIGURE} from '../../config/drawing';
import {clamp} from '../../drawing/geometry';
import type {Room} from '../../drawing/layout/frame';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import type {Sentence} from '../../i18n';
import {speakSentence} from '../../typeset/sentence';
import {useFigureFontSize} from './useFigureFontSize';

interface PictureSlotProps {
  description: Sentence;
  isCompact?: boolean;
  children(room: Room): ReactNode;
}

/** Takes its parent's width, tells a picture its room, and speaks for it. */
export function PictureSlot({
  description,
  isCompact,
  children,
}: PictureSlotProps) {
  const [size, handleLayout] = useMeasuredSize();
  const window = useWindowDimensions();
  const fontSize = useFigureFontSize();
  const {share, least, most} = FIGURE.graphSide;
  const limits = isCompact
    ? {height: FIGURE.compactSide, fontSize: FIGURE.compactFontSize}
    : {height: clamp(window.height * share, least, most), fontSize};
  return (
    <View
      accessible
      role="img"
      aria-label={speakSentence(description)}
      onLayout={handleLayout}
      style={styles.slot}>
      <View aria-hidden>
        {size &&
          children({...limits, width: Math.min(size.width, FIGURE.widest)})}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {width: '100%', alignItems: 'center'},
});
