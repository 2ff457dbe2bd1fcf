import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIGURE} from '../../config/drawing';
import {clamp} from '../../drawing/geometry';
import type {Room} from '../../drawing/layout/frame';
import {useMeasuredWidth} from '../../hooks/useMeasuredSize';
import {useSizes} from '../../hooks/useSizes';
import type {Sentence} from '../../i18n';
import {speakSentence} from '../../typeset/sentence';
import {useFigureFontSize} from './useFigureFontSize';

export interface PictureLimits {
  /** Small enough to sit inside a choice's option. */
  isCompact?: boolean;
  /** Heeded only as far as the picture stays readable. */
  maxHeight?: number;
  /** The parent's width, where it is known. */
  width?: number | null;
}

interface PictureSlotProps extends PictureLimits {
  description: Sentence;
  children(room: Room): ReactNode;
}

/** Takes its parent's width, tells a picture its room, and speaks for it. */
export function PictureSlot({
  description,
  isCompact,
  maxHeight = Infinity,
  width: known,
  children,
}: PictureSlotProps) {
  const [width, measuring] = useMeasuredWidth(known);
  const window = useSizes();
  const fontSize = useFigureFontSize();
  const {share, least, most} = FIGURE.graphSide;
  const fullSide = clamp(window.height * share, least, most);
  const limits = isCompact
    ? {height: FIGURE.compactSide, fontSize: FIGURE.compactFontSize}
    : {height: clamp(maxHeight, FIGURE.smallestSide, fullSide), fontSize};
  return (
    <View
      accessible
      role="img"
      aria-label={speakSentence(description)}
      {...measuring}
      style={styles.slot}>
      <View aria-hidden>
        {width !== null &&
          children({...limits, width: Math.min(width, FIGURE.widest)})}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {width: '100%', alignItems: 'center'},
});
