import {useEffect, useRef, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Rect} from 'react-native-svg';
import type {Notation} from '../../algebra/syntax/tree';
import type {ColorName} from '../../config/palette';
import {usePalette} from '../../hooks/usePalette';
import type {Entry} from '../../typeset/entry/types';
import type {Area} from '../../typeset/layout/trace';
import {outlineEntry, UNITS_PER_EM} from '../../typeset/outline';
import {OutlineView} from './OutlineView';
import {useMathScale} from './useMathScale';

interface EntryViewProps {
  entry: Entry;
  size: number;
  color?: ColorName;
  /** Stands first, with an equals sign: `x` shows "x =". */
  lead?: Notation;
  hasCaret?: boolean;
  maxScale?: number;
  /** Takes the room that the math leaves. */
  children?: ReactNode;
}

/** How far the caret and the slot's tint reach above and below what is typed. */
const OVERSHOOT = {caret: 60, slot: 105};
/** How far from the left the caret stands, if there is enough math to scroll it there. The narrowest field is wider. */
const CARET_PLACE = 110;
const SLOT_RADIUS = 170;
const SLOT_OPACITY = 0.2;

function stretched(area: Area, by: number): Area {
  return {...area, y: area.y - by, height: area.height + 2 * by};
}

/** Math being typed. When it outgrows its room, it scrolls to keep the caret in view. */
export function EntryView({
  entry,
  size,
  color,
  lead,
  hasCaret,
  maxScale,
  children,
}: EntryViewProps) {
  const {accent} = usePalette();
  const scaledSize = size * useMathScale(maxScale);
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const outline = outlineEntry(entry, {lead, hasCaret});
  const {caret, active, ascent, descent} = outline;
  const caretX = ((caret?.x ?? 0) * scaledSize) / UNITS_PER_EM;

  // Scrolling forces a layout, so short math is left alone.
  function showCaret() {
    const x = Math.max(0, caretX - CARET_PLACE);
    if (x > 0 || scrolled.current > 0) {
      scroller.current?.scrollTo({x, animated: false});
    }
    scrolled.current = x;
  }
  useEffect(showCaret);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={showCaret}
      contentContainerStyle={[
        styles.content,
        Boolean(children) && styles.shared,
      ]}
      style={styles.scroller}>
      <View aria-hidden>
        <OutlineView
          outline={{
            ...outline,
            ascent: ascent + OVERSHOOT.slot,
            descent: descent + OVERSHOOT.slot,
          }}
          size={scaledSize}
          color={color}>
          {active && (
            <Rect
              {...stretched(active, OVERSHOOT.slot)}
              rx={SLOT_RADIUS}
              fill={accent}
              opacity={SLOT_OPACITY}
            />
          )}
          {caret && (
            <Rect
              {...stretched(caret, OVERSHOOT.caret)}
              rx={caret.width / 2}
              fill={accent}
            />
          )}
        </OutlineView>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flex: 1},
  content: {flexGrow: 1, alignItems: 'center', gap: 6},
  shared: {width: '100%'},
});
