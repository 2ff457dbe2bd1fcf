import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import type {LayoutChangeEvent, View} from 'react-native';
import {shallow} from 'zustand/vanilla/shallow';

export interface Size {
  width: number;
  height: number;
}

/**
 * What `pick` makes of a view's size, and the props that measure that view. A new size
 * renders nothing unless the value changes. `onLayout` comes a frame late, so the
 * view is also measured before its first frame, and before that of each new `scene`.
 */
export function useMeasured<Value>(
  pick: (size: Size, known: Value | null) => Value,
  scene?: unknown,
) {
  const ref = useRef<View>(null);
  const known = useRef<Value>(null);
  const [value, setValue] = useState<Value | null>(null);

  const measure = useCallback(
    (width: number, height: number) => {
      // A screen that is covered by another has no width.
      const picked =
        width > 0 ? pick({width, height}, known.current) : known.current;
      if (!shallow(known.current, picked)) {
        known.current = picked;
        setValue(picked);
      }
    },
    [pick],
  );

  useLayoutEffect(() => {
    if (ref.current) {
      measure(ref.current.offsetWidth, ref.current.offsetHeight);
    }
  }, [measure, scene]);

  function onLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    measure(Math.round(layout.width), Math.round(layout.height));
  }

  return [value, {ref, onLayout}] as const;
}

const wholeSize = (size: Size) => size;
const widthOf = (size: Size) => size.width;

export const useMeasuredSize = () => useMeasured(wholeSize);

/** Measures only where no parent hands the value down. A parent gives null until it knows. */
export function useMeasuredUnlessKnown<Value>(
  pick: (size: Size) => Value,
  known?: Value | null,
) {
  const measured = useMeasured(pick);
  return known === undefined ? measured : ([known, undefined] as const);
}

export const useMeasuredWidth = (known?: number | null) =>
  useMeasuredUnlessKnown(widthOf, known);
