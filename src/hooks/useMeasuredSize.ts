import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, null until it is laid out, and the handler for its `onLayout`. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A screen that is covered by another reports no width.
    if (width > 0) {
      setSize({width, height});
    }
  }, []);
  return [size, handleLayout] as const;
}
