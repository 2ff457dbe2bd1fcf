import {useRef, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A figure starts at its full size in each room, and gives up the height by which the page overflows. */
export function useFigureFit(room: string) {
  const drawnHeight = useRef(0);
  const [fit, setFit] = useState({room: '', height: 0});

  function handleLayout(event: LayoutChangeEvent) {
    drawnHeight.current = event.nativeEvent.layout.height;
  }

  function shrinkBy(excess: number) {
    if (drawnHeight.current > 0) {
      setFit({room, height: Math.floor(drawnHeight.current - excess)});
    }
  }

  const maxHeight = fit.room === room ? fit.height : undefined;
  return {maxHeight, handleLayout, shrinkBy};
}
