import {useRef, useState, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ColorName} from '../../../config/palette';
import {usePalette} from '../../../hooks/usePalette';
import {Fade} from '../../scenery/Fade';

interface OverflowProps {
  /** The color behind the content, into which what is cut off fades. */
  ground: ColorName;
  /** Keeps the end in view as the content or the room changes. */
  followsEnd?: boolean;
  onOverflow?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const FADE_HEIGHT = 18;
/** Layout is rounded, so a smaller excess is none. */
const SLACK = 2;

/** Takes its content's height, and scrolls when it is given less. */
export function Overflow({
  ground,
  followsEnd,
  onOverflow,
  style,
  children,
}: OverflowProps) {
  const palette = usePalette();
  const scroller = useRef<ScrollView>(null);
  const measures = useRef({room: 0, content: 0, scrolled: 0});
  const [isCutAbove, setIsCutAbove] = useState(false);
  const [isCutBelow, setIsCutBelow] = useState(false);

  function measure(change: Partial<typeof measures.current>) {
    const {room, content, scrolled} = Object.assign(measures.current, change);
    const excess = room > 0 ? content - room : 0;
    setIsCutAbove(Math.min(scrolled, excess) > SLACK);
    setIsCutBelow(excess - scrolled > SLACK);
    return excess > SLACK;
  }

  function settle() {
    if (measure({})) {
      onOverflow?.();
      if (followsEnd) {
        scroller.current?.scrollToEnd({animated: false});
      }
    }
  }

  // Content and room report apart, so they are compared once both are in.
  function handleResize(change: Partial<typeof measures.current>) {
    Object.assign(measures.current, change);
    setTimeout(settle);
  }

  return (
    <View style={[styles.shrinking, style]}>
      <ScrollView
        ref={scroller}
        bounces={false}
        persistentScrollbar
        keyboardShouldPersistTaps="always"
        tabIndex={isCutAbove || isCutBelow ? 0 : -1}
        scrollEventThrottle={32}
        onScroll={event =>
          measure({scrolled: event.nativeEvent.contentOffset.y})
        }
        onLayout={event =>
          handleResize({room: event.nativeEvent.layout.height})
        }
        onContentSizeChange={(_, content) => handleResize({content})}
        style={styles.shrinking}>
        {children}
      </ScrollView>
      {isCutAbove && (
        <Fade edge="top" color={palette[ground]} height={FADE_HEIGHT} />
      )}
      {isCutBelow && (
        <Fade edge="bottom" color={palette[ground]} height={FADE_HEIGHT} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: {flexGrow: 0, flexShrink: 1},
});
