import {useRef, useState} from 'react';
import type {FlatList, FlatListProps} from 'react-native';
import {createSight, type Sight} from './sight';
import type {Stop} from './stops';

interface RouteView {
  stops: number;
  stretchHeight: number;
  /** The list's height, until it is measured. */
  room: number;
  /** The spot to open at, down from the top of the route. */
  middle: number;
}

/** Layout is rounded, so a smaller difference is none. */
const SLACK = 2;
const SCROLL_THROTTLE_MS = 50;

const isAbout = (one: number, other: number) => Math.abs(one - other) <= SLACK;

/** Keeps one spot of the route in the middle of the screen, however the device is turned. */
export function useRouteScroll({stops, stretchHeight, ...first}: RouteView) {
  const list = useRef<FlatList<Stop>>(null);
  const kept = useRef(first);

  function offsetFor({middle, room}: typeof first): number {
    const atBottom = stops * stretchHeight - room;
    return Math.max(0, Math.min(middle - room / 2, atBottom));
  }

  function sightAt(offset: number, room: number): Sight {
    const highest = stops - offset / stretchHeight;
    return {lowest: highest + 1 - room / stretchHeight, highest};
  }

  const [sight] = useState(() =>
    createSight(sightAt(offsetFor(first), first.room)),
  );

  const listProps: Partial<FlatListProps<Stop>> = {
    getItemLayout: (_, index) => ({
      index,
      length: stretchHeight,
      offset: index * stretchHeight,
    }),
    initialScrollIndex: offsetFor(first) / stretchHeight,
    initialNumToRender: Math.ceil(first.room / stretchHeight) + 1,
    scrollEventThrottle: SCROLL_THROTTLE_MS,

    onScroll({nativeEvent}) {
      const offset = nativeEvent.contentOffset.y;
      const room = nativeEvent.layoutMeasurement.height;
      sight.setState(sightAt(offset, room));
      const isTurning = !isAbout(room, kept.current.room);
      if (!isTurning && !isAbout(offset, offsetFor(kept.current))) {
        kept.current = {middle: offset + room / 2, room};
      }
    },

    onLayout({nativeEvent}) {
      const room = nativeEvent.layout.height;
      // A screen that is covered by another reports no height.
      if (room > 0 && !isAbout(room, kept.current.room)) {
        kept.current = {...kept.current, room};
        const offset = offsetFor(kept.current);
        sight.setState(sightAt(offset, room));
        list.current?.scrollToOffset({offset, animated: false});
      }
    },
  };
  return {list, listProps, sight};
}
