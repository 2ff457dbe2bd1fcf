import {useEffect, useEffectEvent, useRef, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ColorName} from '../../config/palette';
import {usePalette} from '../../hooks/usePalette';
import {useScrollRoom, type ScrollRoom} from '../../hooks/useScrollRoom';
import {Fade} from '../scenery/Fade';
import {IfLasting} from './IfLasting';
import {MoreBelow} from './MoreBelow';

interface OverflowProps {
  /** The color behind the content, into which what is cut off fades. */
  ground: ColorName;
  /** A new one is shown from its top. */
  scene?: string | number;
  /** Keeps the end in view as the content or the room changes. */
  followsEnd?: boolean;
  onOverflow?(excess: number): void;
  onMakeRoom?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const FADE_HEIGHT = 18;

/** Takes its content's height, and scrolls when it is given less. */
export function Overflow({
  ground,
  scene,
  followsEnd,
  onOverflow,
  onMakeRoom,
  style,
  children,
}: OverflowProps) {
  const palette = usePalette();
  const scroller = useRef<ScrollView>(null);
  const {scrollProps, isCutAbove, isCutBelow, hasMoreBelow} =
    useScrollRoom(handleResize);

  const showTop = useEffectEvent(() => {
    if (isCutAbove) {
      scroller.current?.scrollTo({y: 0, animated: false});
    }
  });
  useEffect(() => showTop(), [scene]);

  function handleResize({excess}: ScrollRoom) {
    if (excess > 0) {
      onOverflow?.(excess);
      if (followsEnd) {
        scroller.current?.scrollToEnd({animated: false});
      }
    }
  }

  return (
    <View style={[styles.shrinking, style]}>
      <ScrollView ref={scroller} {...scrollProps} style={styles.shrinking}>
        {children}
      </ScrollView>
      {(isCutAbove || isCutBelow) && (
        <IfLasting>
          {isCutAbove && (
            <Fade edge="top" color={palette[ground]} height={FADE_HEIGHT} />
          )}
          {isCutBelow && (
            <Fade edge="bottom" color={palette[ground]} height={FADE_HEIGHT} />
          )}
          {hasMoreBelow && <MoreBelow onMakeRoom={onMakeRoom} />}
        </IfLasting>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: {flexGrow: 0, flexShrink: 1},
});
