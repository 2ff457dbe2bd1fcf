import {useRef, useState} from 'react';
import type {FlatList, FlatListProps} from 'react-native';
import {createSight, type Sight} from './sight';
import type {Stop} from './stops';

/** All but `height` count stretches, from the top of the route. */
interface RouteView {
  height: number;
  total: number;
  inView: number;
  firstMiddle: number;
}

/** Scroll offsets are rounded, so a smaller difference is none. */
const SLACK = 2;

/** Keeps one spot of the route in the middle of the screen, however the device is turned. */
export function useRouteScroll({
  height,
  total,
  inView,
  firstMiddle,
}: RouteView) {
  const list = useRef<FlatList<Stop>>(null);
  const middle = useRef(firstMiddle);

  function topFor(spot: number): number {
    return Math.max(0, Math.min(spot - inView / 2, total - inView));
  }

  function sightFrom(top: number): Sight {
    const highest = total - top;
    return {lowest: highest + 1 - inView, highest};
  }

  const [firstTop] = useState(topFor(firstMiddle));
  const [sight] = useState(() => createSight(sightFrom(firstTop)));
  const keptOffset = () => topFor(middle.current) * height;

  const listProps: Partial<FlatListProps<Stop>> = {
    getItemLayout: (_, index) => ({
      index,
      length: height,
      offset: index * height,
    }),
    initialScrollIndex: firstTop,
    initialNumToRender: Math.ceil(inView) + 1,
    scrollEventThrottle: 50,
    onScroll({nativeEvent: {contentOffset}}) {
      const top = contentOffset.y / height;
      sight.setState(sightFrom(top));
      if (Math.abs(contentOffset.y - keptOffset()) > SLACK) {
        middle.current = top + inView / 2;
      }
    },
    onLayout() {
      sight.setState(sightFrom(topFor(middle.current)));
      list.current?.scrollToOffset({offset: keptOffset(), animated: false});
    },
  };
  return {list, listProps, sight};
}
