import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {Point} from '../../drawing/figure';

interface LiveHandle {
  show(path: Point[]): void;
}

interface LiveLayerProps {
  ref: Ref<LiveHandle>;
  render(path: Point[]): ReactNode;
}

/** Holds the path, so that a new point redraws nothing outside this layer. */
function LiveLayer({ref, render}: LiveLayerProps) {
  const [path, setPath] = useState<Point[]>([]);
  useImperativeHandle(ref, () => ({show: setPath}), []);
  return render(path);
}

interface TouchSurfaceProps {
  /** Gets a whole touch, from down to up. A tap may be a single point. */
  onTouch(path: Point[]): void;
  /** Draws the touch so far, which is empty while no finger is down. */
  children(path: Point[]): ReactNode;
}

/** Covers its parent and follows one finger. */
export function TouchSurface({onTouch, children}: TouchSurfaceProps) {
  const path = useRef<Point[]>([]);
  const layer = useRef<LiveHandle>(null);

  function setPath(points: Point[]) {
    path.current = points;
    layer.current?.show(points);
  }

  function handleMove({x, y}: {x: number; y: number}) {
    setPath([...path.current, [x, y]]);
  }

  function handleFinalize() {
    if (path.current.length > 0) {
      onTouch(path.current);
    }
    setPath([]);
  }

  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: handleMove,
    onActivate: handleMove,
    onUpdate: handleMove,
    onFinalize: handleFinalize,
  });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <LiveLayer ref={layer} render={children} />
      </View>
    </GestureDetector>
  );
}
