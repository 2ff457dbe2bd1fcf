import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {ActivityIndicator, ScrollView, StyleSheet} from 'react-native';
import {SPACE} from '../../config/spacing';
import {useIsStill} from '../../hooks/useIsStill';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {usePalette} from '../../hooks/usePalette';
import type {PageLayout} from '../../typeset/page/document';
import {TypesetPage} from './TypesetPage';
import type {Block, Spotlight} from './types';

interface LessonScrollProps {
  blocksFor(width: number): Block[];
  spotlight?: Spotlight;
}

/** A WebView with no height may never load. */
const BEFORE_LOADING: PageLayout = {height: 1, places: {}};

export function LessonScroll({blocksFor, spotlight}: LessonScrollProps) {
  const {accent} = usePalette();
  const [viewport, {onLayout}] = useMeasuredSize();
  // Kept as text, so that the same report twice renders nothing.
  const [report, setReport] = useState<string>();
  const layout: PageLayout = useMemo(
    () => (report ? JSON.parse(report) : BEFORE_LOADING),
    [report],
  );
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const animated = !useIsStill();
  const blocks = useMemo(
    () => viewport && blocksFor(viewport.width - 2 * SPACE.cardPadding),
    [blocksFor, viewport],
  );

  const showSpotlight = useCallback(() => {
    const first = spotlight && layout.places[spotlight.first];
    const last = spotlight && layout.places[spotlight.last];
    if (first && last && viewport) {
      const showingLast =
        last.top + last.height + 2 * SPACE.cardPadding - viewport.height;
      const y = Math.min(
        first.top + SPACE.cardPadding,
        Math.max(offset.current, showingLast),
      );
      scroller.current?.scrollTo({y, animated});
    }
  }, [spotlight, layout, viewport, animated]);
  useEffect(showSpotlight, [showSpotlight]);

  return (
    <ScrollView
      ref={scroller}
      onLayout={onLayout}
      onContentSizeChange={showSpotlight}
      onScroll={event => {
        offset.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}>
      {layout === BEFORE_LOADING && animated && (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={accent}
          style={StyleSheet.absoluteFill}
        />
      )}
      {blocks && (
        <TypesetPage blocks={blocks} layout={layout} onReport={setReport} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: SPACE.cardPadding},
});
