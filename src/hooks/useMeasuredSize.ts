import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {shallow} from 'zustand/vanilla/shallow';

export interface Size {
  width: number;
  height: number;
}

/**
 * What `pick` makes of a view's size, `guess` until it is laid out, and the handler
 * for its `onLayout`. A new size renders nothing unless that value changes.
 */
export function useMeasured<Value>(
  pick: (size: Size) => Value,
  guess: Value | null = null,
) {
  const [value, setValue] = useState(guess);
  const handleLayout = useCallback(
    (event: LayoutChangeEvent) => {
      const {width, height} = event.nativeEvent.layout;
      // A screen that is covered by another reports no width.
      if (width > 0) {
        const picked = pick({width, height});
        setValue(known => (shallow(known, picked) ? known : picked));
      }
    },
    [pick],
  );
  return [value, handleLayout] as const;
}

const wholeSize = (size: Size) => size;
const widthOf = (size: Size) => size.width;

export const useMeasuredSize = () => useMeasured(wholeSize);

/** Measures only where no parent hands the value down. A parent gives null until it knows. */
export function useMeasuredUnlessKnown<Value>(
  pick: (size: Size) => Value,
  known?: Value | null,
) {
  const measuring = useMeasured(pick);
  return known === undefined ? measuring : ([known, undefined] as const);
}

export const useMeasuredWidth = (known?: number | null) =>
  useMeasuredUnlessKnown(widthOf, known);
