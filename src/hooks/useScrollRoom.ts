import {useEffect, useRef, useState} from 'react';
import type {ScrollViewProps} from 'react-native';

/** Layout is rounded, so a smaller excess is none. */
const SLACK = 2;
/** Less than this is only the margin under the last line. */
const MARGIN = 14;

export interface ScrollRoom {
  room: number;
  content: number;
  /** How much more room the content would need, or 0. */
  excess: number;
}

/** Watches where a scroll view cuts its content off. A new `viewKey` means a new view, at its top. */
export function useScrollRoom(
  onResize?: (measures: ScrollRoom) => void,
  viewKey?: string,
) {
  const measures = useRef({room: 0, content: 0, scrolled: 0});
  const [isCutAbove, setIsCutAbove] = useState(false);
  const [isCutBelow, setIsCutBelow] = useState(false);
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  useEffect(() => {
    measures.current.scrolled = 0;
  }, [viewKey]);

  function measure(change: Partial<typeof measures.current>): ScrollRoom {
    const {room, content, scrolled} = Object.assign(measures.current, change);
    const excess = room > 0 && content - room > SLACK ? content - room : 0;
    setIsCutAbove(Math.min(scrolled, excess) > SLACK);
    setIsCutBelow(excess - scrolled > SLACK);
    setHasMoreBelow(excess - scrolled > MARGIN);
    return {room, content, excess};
  }

  // Content and room report apart, so they are compared once both are in.
  function handleResize(change: Partial<typeof measures.current>) {
    Object.assign(measures.current, change);
    setTimeout(() => {
      const settled = measure({});
      onResize?.(settled);
    });
  }

  const scrollProps: ScrollViewProps = {
    bounces: false,
    persistentScrollbar: true,
    keyboardShouldPersistTaps: 'always',
    tabIndex: isCutAbove || isCutBelow ? 0 : -1,
    scrollEventThrottle: 32,
    onScroll: event => measure({scrolled: event.nativeEvent.contentOffset.y}),
    onLayout: event => handleResize({room: event.nativeEvent.layout.height}),
    onContentSizeChange: (_, content) => handleResize({content}),
  };
  return {scrollProps, isCutAbove, isCutBelow, hasMoreBelow};
}
